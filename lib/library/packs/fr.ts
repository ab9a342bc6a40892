export { default as authors } from '@/data/authors/fr.json';
export { default as strings } from '@/data/strings/fr.json';
export { default as translations } from '@/data/translations/fr.json';
