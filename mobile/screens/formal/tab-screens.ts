export { FormalHome } from './home/Home';
export { FormalReports } from './Reports';
