export { default as authors } from '@/data/authors/pt.json';
export { default as strings } from '@/data/strings/pt.json';
export { default as translations } from '@/data/translations/pt.json';
