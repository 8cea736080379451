export { formatCount, formatDuration, formatLength, formatLengthInput } from './format';
export { convertFromMetres, convertToMetres, LENGTH_UNITS, type LengthUnit } from './lengthUnits';
export { parseLength, type ParsedLength } from './parseLength';
export { parseNumber, type ParsedNumber } from './parseNumber';
