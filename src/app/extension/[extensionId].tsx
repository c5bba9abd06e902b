export { EditExtensionScreen as default } from '../../screens/extensions/edit-extension-screen';
