export { FilingDetailsScreen as default } from '../../../screens/filing-details/filing-details-screen';
