export { default as authors } from '@/data/authors/de.json';
export { default as strings } from '@/data/strings/de.json';
export { default as translations } from '@/data/translations/de.json';
