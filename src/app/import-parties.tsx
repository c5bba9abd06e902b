export { ImportPartiesScreen as default } from '../screens/import-parties/import-parties-screen';
