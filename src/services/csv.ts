const BYTE_ORDER_MARK = '\uFEFF';

/** Excel reads a CSV file as UTF-8 only if it starts with the mark, which HTTP clients strip. */
export function addByteOrderMark(content: string): string {
  return content.startsWith(BYTE_ORDER_MARK) ? content : BYTE_ORDER_MARK + content;
}
