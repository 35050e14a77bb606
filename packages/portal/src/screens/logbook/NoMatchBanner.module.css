.frame {
  display: grid;
  /* The height of a row of totals, so that the table does not move under the pointer. */
  min-height: 5.75rem;
}
