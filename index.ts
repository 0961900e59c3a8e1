// First, since it supplies globals such as structuredClone on phones.
import { registerRootComponent } from 'expo';
import './src/platform/textDecoder';
import './src/platform/page';
import './src/shell/backgroundTasks';
import { Root } from './src/shell/Root';

registerRootComponent(Root);
