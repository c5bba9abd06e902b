export { NewPartyScreen as default } from '../../screens/party-form/new-party-screen';
