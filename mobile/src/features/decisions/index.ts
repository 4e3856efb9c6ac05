export { SignReachedCard } from './components/SignReachedCard';
export { VetQuestionsCard } from './components/VetQuestionsCard';
export { useFavourites } from './hooks/useFavourites';
export { useJottings } from './hooks/useJottings';
export { SignEditorScreen } from './screens/SignEditorScreen';
export { WhatMattersScreen } from './screens/WhatMattersScreen';
export { describeThreshold } from './wording';
