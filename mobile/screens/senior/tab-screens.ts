export { Games } from './games/Games';
export { SeniorHome } from './Home';
export { Tests } from './tests/Tests';
