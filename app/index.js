import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';

// Only these names are routes, so a screen's styles, hooks and parts can sit beside it.
const routes = require.context('./src/screens', true, /\/(index|_layout|\+not-found|\[\w+\])\.jsx$/);

function App() {
  return <ExpoRoot context={routes} />;
}

registerRootComponent(App);
