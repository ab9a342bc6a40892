export { default as authors } from '@/data/authors/id.json';
export { default as strings } from '@/data/strings/id.json';
export { default as translations } from '@/data/translations/id.json';
