import { configure } from '@testing-library/react-native';

// The first render in a file also loads the screens' modules, which exceeds the default second.
configure({ asyncUtilTimeout: 10_000 });
