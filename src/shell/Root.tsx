import { App } from './App';
import { devicePorts } from './devicePorts';

export const Root = () => <App ports={devicePorts} />;
