import type { Dataset } from '../domain/dataset';

// The dataset compiler builds the file from a value of this type.
declare const dataset: Dataset;

export default dataset;
