export { PartyProfileScreen as default } from '../../../screens/party-profile/party-profile-screen';
