.frame {
  display: flex;
  align-items: center;
  outline-offset: -1px;
  /* Typed text must not change the width of a table's columns. */
  contain: inline-size;

  input,
  textarea {
    flex: 1;
    width: 0;
    outline: none;
    resize: none;
    text-overflow: ellipsis;
  }
  textarea {
    field-sizing: content;
  }

  &[data-variant='field'] {
    border: 1px solid var(--control-border);
    border-radius: var(--radius-control);
    background: var(--surface);

    :is(input, textarea) {
      padding: 12px 14px;
    }
    textarea {
      min-height: 4.5rem;
    }
  }

  &[data-variant='cell'] {
    border-radius: var(--radius-small);

    :is(input, textarea) {
      padding: calc((var(--cell-control-height) - 1lh) / 2) 8px;
    }
    /* The fifth line fades, which shows that the text is cut off. */
    textarea:not(:focus) {
      max-height: calc(var(--cell-control-height) + 4lh);
      overflow: hidden;
      mask-image: linear-gradient(
        black calc(var(--cell-control-height) + 3lh),
        transparent
      );
    }
    &:hover:has(:read-write) {
      background: var(--hover-tint);
    }
  }

  &:has([aria-invalid='true']) {
    outline: 1.5px solid var(--danger);
  }
  &[data-variant]:has(input:focus, textarea:focus) {
    background: var(--surface);
    outline: var(--focus-ring);

    &:has([aria-invalid='true']) {
      outline-color: var(--danger);
    }
  }
}
