// One line per shipped language, under its ISO 639 code.
export { default as de } from './de.js';
export { default as en } from './en.js';
export { default as es } from './es.js';
export { default as fr } from './fr.js';
export { default as nb } from './nb.js';
export { default as pl } from './pl.js';
