// First, since it supplies TextDecoder and structuredClone on phones.
import { registerRootComponent } from 'expo';
import './src/platform/page';
import './src/shell/backgroundTasks';
import { giveDatabaseHeadStart } from './src/shell/headStart';
import { Root } from './src/shell/Root';

giveDatabaseHeadStart(() => registerRootComponent(Root));
