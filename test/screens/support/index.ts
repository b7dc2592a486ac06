export {createServer} from './handlers';
export {addUser} from './handlers/accounts';
export {fillIn, press, renderApp, wait} from './renderApp';
