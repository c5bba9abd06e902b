export { NewExtensionScreen as default } from '../../screens/extensions/new-extension-screen';
