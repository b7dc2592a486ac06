export {createServer} from './handlers';
export {addUser} from './handlers/accounts';
export {fillIn, press, pressInSheet, renderApp, wait} from './renderApp';
