export { default as authors } from '@/data/authors/es.json';
export { default as strings } from '@/data/strings/es.json';
export { default as translations } from '@/data/translations/es.json';
