import { unparse } from 'papaparse';

/** Excel needs it to read UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';
/** The library's default pattern misses a formula that contains a line break. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

/** Maps each column's heading to its value. */
export type CsvColumns<Item> = Record<string, (item: Item) => string | number | boolean | undefined>;

/** Returns one row per item. Text that a spreadsheet would run as a formula gets a leading apostrophe. */
export function buildCsv<Item>(items: readonly Item[], columns: CsvColumns<Item>): string {
  const getters = Object.values(columns);
  const rows = items.map((item) =>
    getters.map((getValue) => {
      const value = getValue(item);
      return typeof value === 'boolean' ? formatFlag(value) : value;
    }),
  );
  return BYTE_ORDER_MARK + unparse([Object.keys(columns), ...rows], { escapeFormulae: FORMULA_PATTERN });
}

function formatFlag(isSet: boolean): string {
  return isSet ? 'Yes' : 'No';
}
