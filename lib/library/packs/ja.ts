export { default as authors } from '@/data/authors/ja.json';
export { default as strings } from '@/data/strings/ja.json';
export { default as translations } from '@/data/translations/ja.json';
