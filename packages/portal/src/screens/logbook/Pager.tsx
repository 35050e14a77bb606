import { ChevronLeft, ChevronRight } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import type { TripPages } from '../../hooks/useTripPages';
import styles from './TripToolbar.module.css';

interface PagerProps {
  pages: TripPages;
  onPageChange: () => void;
}

export function Pager({ pages, onPageChange }: PagerProps): ReactNode {
  const { t } = useTranslation();
  const { pageNumber, pageCount, showPreviousPage, showNextPage } = pages;

  function changePage(showPage: () => void): void {
    showPage();
    onPageChange();
  }

  return (
    pageCount > 1 && (
      <div className={styles.pager}>
        <small role="status">
          {t('logbook.pages.position', { pageNumber, pageCount })}
        </small>
        <IconButton
          icon={ChevronLeft}
          label={t('logbook.pages.newer')}
          onClick={showPreviousPage && (() => changePage(showPreviousPage))}
        />
        <IconButton
          icon={ChevronRight}
          label={t('logbook.pages.older')}
          onClick={showNextPage && (() => changePage(showNextPage))}
        />
      </div>
    )
  );
}
