import { cleanupAsync } from '@testing-library/react-native/pure';

// The library's own hook runs later and yields to the event loop before it unmounts. Timers and
// animation frames that are due would then update the finished test's components outside `act`.
afterEach(cleanupAsync);
