export { default as authors } from '@/data/authors/ko.json';
export { default as strings } from '@/data/strings/ko.json';
export { default as translations } from '@/data/translations/ko.json';
