// A worksheet that holds one table under a heading, set up to print on A4.
import { lightColors, sumValues } from '@fobless/shared';
import type ExcelJS from 'exceljs';
import type { CellValue, Column } from './columns';

type Style = Partial<ExcelJS.Style>;

const HEADER_ROW_NUMBER = 4;
const LINE_HEIGHT_POINTS = 14;
const ROW_PADDING_POINTS = 6;
const MAX_ROW_HEIGHT_POINTS = 409;
const TITLE_HEIGHT_POINTS = 28;
const PAPER_SIZE_A4 = 9;
const MARGINS_INCHES = {
  left: 0.4,
  right: 0.4,
  top: 0.5,
  bottom: 0.7,
  header: 0.3,
  footer: 0.35,
};

const CELL_ALIGNMENT = {
  vertical: 'middle',
  wrapText: true,
  indent: 1,
} as const;

function createColor(hexColor: string): Partial<ExcelJS.Color> {
  return { argb: hexColor.replace('#', 'FF') };
}

function createFont(
  hexColor: string,
  font: Partial<ExcelJS.Font> = {}
): Partial<ExcelJS.Font> {
  return { name: 'Arial', size: 11, color: createColor(hexColor), ...font };
}

function createFill(hexColor: string): ExcelJS.Fill {
  return { type: 'pattern', pattern: 'solid', fgColor: createColor(hexColor) };
}

const ROW_STYLES = {
  header: {
    font: createFont(lightColors.onPrimary, { bold: true }),
    fill: createFill(lightColors.primary),
  },
  plain: { font: createFont(lightColors.text) },
  warning: {
    font: createFont(lightColors.text),
    fill: createFill(lightColors.warningSoft),
  },
  total: {
    font: createFont(lightColors.text, { bold: true }),
    fill: createFill(lightColors.primarySoft),
  },
  subtotal: {
    font: createFont(lightColors.text),
    fill: createFill(lightColors.background),
  },
} satisfies Record<string, Style>;

type RowStyleName = keyof typeof ROW_STYLES;

interface TableHeading {
  sheetName: string;
  title: string;
  subtitle: string;
}

function createColumnStyle({
  decimalCount,
  timePattern,
}: Column<never>): Style {
  if (decimalCount !== undefined) {
    return {
      numFmt: decimalCount === 0 ? '0' : `#,##0.${'0'.repeat(decimalCount)}`,
      alignment: { ...CELL_ALIGNMENT, horizontal: 'right' },
    };
  }
  return {
    numFmt: timePattern?.toLowerCase().replaceAll('.', '\\.') ?? '@',
    alignment: { ...CELL_ALIGNMENT, horizontal: 'left' },
  };
}

function countWrappedLines(paragraph: string, width: number): number {
  let lineCount = 1;
  let lineLength = 0;
  for (const { length } of paragraph.split(' ')) {
    if (lineLength > 0 && lineLength + length > width) {
      lineCount += 1;
      lineLength = 0;
    }
    lineCount += Math.floor(length / (width + 1));
    lineLength += length + 1;
  }
  return lineCount;
}

/** Not every spreadsheet program fits a row to its text on opening. */
function estimateRowHeight(
  values: CellValue[],
  columns: Column<never>[]
): number {
  const lineCounts = columns.map(({ width }, index) => {
    const value = values[index];
    return typeof value === 'string'
      ? sumValues(
          value
            .split('\n')
            .map(paragraph => countWrappedLines(paragraph, width))
        )
      : 1;
  });
  const heightPoints =
    Math.max(...lineCounts) * LINE_HEIGHT_POINTS + ROW_PADDING_POINTS;
  return Math.min(heightPoints, MAX_ROW_HEIGHT_POINTS);
}

export class XlsxTable {
  private readonly sheet: ExcelJS.Worksheet;
  /** exceljs serializes each distinct style object once, so rows share them. */
  private readonly cellStylesByName = new Map<RowStyleName, Style[]>();

  constructor(
    workbook: ExcelJS.stream.xlsx.WorkbookWriter,
    { sheetName, title, subtitle }: TableHeading,
    private readonly columns: Column<never>[]
  ) {
    this.sheet = workbook.addWorksheet(sheetName, {
      views: [
        { state: 'frozen', ySplit: HEADER_ROW_NUMBER, showGridLines: false },
      ],
      pageSetup: {
        // eslint-disable-next-line @typescript-eslint/no-unsafe-enum-assignment -- exceljs declares PaperSize only as a type.
        paperSize: PAPER_SIZE_A4,
        orientation: 'landscape',
        margins: MARGINS_INCHES,
        fitToPage: true,
        fitToHeight: 0,
        printTitlesRow: `${HEADER_ROW_NUMBER}:${HEADER_ROW_NUMBER}`,
      },
      // In a footer, & starts a code: &L left, &R right, &P the page, &N the page count.
      headerFooter: { oddFooter: `&L${title.replaceAll('&', '&&')}&R&P / &N` },
    });
    this.sheet.columns = columns.map(({ width }) => ({ width }));

    const titleRow = this.sheet.addRow([title]);
    titleRow.font = createFont(lightColors.text, { size: 18, bold: true });
    titleRow.height = TITLE_HEIGHT_POINTS;
    this.writeCaption(subtitle);
    this.writeCaption(null);
    this.writeRow(
      columns.map(column => column.header),
      'header'
    );
  }

  /** Writes a line of text outside the table. */
  writeCaption(text: string | null): void {
    const row = this.sheet.addRow([text]);
    row.font = createFont(lightColors.textSecondary);
    row.commit();
  }

  writeRow(values: CellValue[], styleName: RowStyleName): void {
    const row = this.sheet.addRow(
      values.map(value => (value === '' ? null : value))
    );
    this.getCellStyles(styleName).forEach((style, index) => {
      row.getCell(index + 1).style = style;
    });
    row.height = estimateRowHeight(values, this.columns);
    row.commit();
  }

  private getCellStyles(styleName: RowStyleName): Style[] {
    const styles =
      this.cellStylesByName.get(styleName) ??
      this.columns.map((column): Style => ({
        ...createColumnStyle(column),
        ...ROW_STYLES[styleName],
        border: {
          bottom: { style: 'thin', color: createColor(lightColors.border) },
        },
      }));
    this.cellStylesByName.set(styleName, styles);
    return styles;
  }
}
