/*
 * A phone keeps the layout of a screen that another covers. In a browser the stack sets
 * `display: none`, where FlashList measures each row as 0 high and so renders every row.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}
