export { recomputeNextStarts as refreshCatalogue } from '../queries/courses.js';
