export { MeasureEditorScreen } from './screens/MeasureEditorScreen';
export { MeasuresScreen } from './screens/MeasuresScreen';
