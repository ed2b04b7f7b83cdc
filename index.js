import './global.css';
import { registerRootComponent } from 'expo';
import App from './app/App';
import { createNativeServices } from './app/services';

const services = createNativeServices();

registerRootComponent(() => <App services={services} />);
