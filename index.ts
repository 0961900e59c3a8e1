// First, since it supplies TextDecoder and structuredClone on phones.
import { registerRootComponent } from 'expo';
import './src/platform/page';
import './src/shell/warmUp';
import './src/shell/backgroundTasks';
import { Root } from './src/shell/Root';

registerRootComponent(Root);
