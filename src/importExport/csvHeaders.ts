/** The column headers of Stipple's own CSV files. The import recognizes each of them. */
export const CSV_HEADERS = {
  date: 'Date',
  time: 'Time',
  utcOffset: 'UTC offset',
  treatment: 'Treatment',
  category: 'Category',
  substance: 'Substance',
  product: 'Product',
  dose: 'Dose',
  unit: 'Unit',
  doseBasis: 'Dose of',
  batch: 'Batch',
  area: 'Area',
  site: 'Site',
  route: 'Route',
  duration: 'Duration (min)',
  needleDepth: 'Needle depth (mm)',
  sideEffects: 'Side effects',
  clinic: 'Clinic',
  notes: 'Notes',
  points: 'Map points',
  measurement: 'Measurement',
  value: 'Value',
} as const;

/** Only the vial export has this column. */
export const REMAINING_AMOUNT_HEADER = 'Remaining amount';
/** The `doseBasis` cell of a dose that means the whole blend. */
export const TOTAL_BASIS_CELL = 'Whole blend';
/** The `measurement` cell of a body weight. */
export const WEIGHT_CELL = 'Weight';
