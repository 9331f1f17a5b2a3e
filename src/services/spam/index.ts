export { findLinks } from './messageLinks';
export { assessMessage } from './scamAssessment';
