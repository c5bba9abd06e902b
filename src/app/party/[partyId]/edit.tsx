export { EditPartyScreen as default } from '../../../screens/party-form/edit-party-screen';
