import { TOPIC_IDS, type TopicId } from '@/constants/topics';
// A copy of the names in data/strings, whose files load with their language's quotes.
import TOPIC_NAMES from './topicNames.json';

export type Role = 'text' | 'author' | 'topic';

/** In the order en, vi, es and pt, fr, de, id, hi, ja, ko, zh. */
const HEADERS: Record<Role, string[]> = {
  text: [
    'quote|quotes|quotation|quotations|quote text|text|saying|content',
    'câu nói|trích dẫn|câu trích dẫn|danh ngôn|nội dung',
    'frase|frases|cita|citas|citação|citações|texto',
    'citation|citations|texte',
    'zitat|zitate|spruch|sprüche',
    'kutipan|teks|kata mutiara',
    'सुविचार|उद्धरण|विचार|कथन|टेक्स्ट|पाठ',
    '名言|格言|引用|引用文|本文|言葉|テキスト',
    '명언|인용|인용구|인용문|문구|내용',
    '内容|语录|引文|引言|句子|文本|正文|名句',
  ],
  author: [
    'author|authors|author name|quote author|by|said by|who|speaker|writer',
    'tác giả',
    'autor|autora|autores|autoria',
    'auteur|auteurs|autrice',
    'autorin|verfasser|urheber',
    'penulis|pengarang|tokoh',
    'लेखक|रचयिता',
    '作者|著者|作者名|著者名|発言者',
    '저자|작가|지은이|글쓴이',
  ],
  topic: [
    'topic|topics|topic id|category|theme|subject|tag|tags',
    'chủ đề|thể loại',
    'tema|temas|categoría|tópico|assunto',
    'thème|thèmes|sujet|catégorie',
    'thema|themen|kategorie',
    'topik|kategori',
    'विषय|श्रेणी',
    'トピック|テーマ|カテゴリ|カテゴリー',
    '주제|분류|카테고리',
    '话题|主题|分类|类别',
  ],
};

/** These name the author only in a table that has no better column for that. */
const WEAK_AUTHOR_HEADERS =
  'name|person|source|from|nguồn|nombre|fuente|nome|fonte|nom|quelle|von|nama|sumber|नाम|स्रोत|名前|人物|出典|이름|출처|姓名|出处|来源';

/** Longer than any name here, so that long cells cost nothing. */
const MAX_NAME_LENGTH = 40;

/** Without case, Latin accents, spacing, punctuation or a note such as "(optional)". */
function fold(name: string): string {
  return name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\(.*\)|[\u0300-\u036f]|[^\p{L}\p{M}\p{N}]/gu, '')
    .replace(/đ/g, 'd');
}

function lookUpIn<Value>(names: [Value, string][]): (cell: string) => Value | undefined {
  const values = new Map(
    names.flatMap(([value, list]) => list.split('|').map((name) => [fold(name), value] as const)),
  );
  return (cell) => (cell.length > MAX_NAME_LENGTH ? undefined : values.get(fold(cell)));
}

export const roleOfHeader = lookUpIn(
  (Object.keys(HEADERS) as Role[]).map((role): [Role, string] => [role, HEADERS[role].join('|')]),
);

export const mayNameAuthor = lookUpIn([[true, WEAK_AUTHOR_HEADERS]]);

export const topicOfName = lookUpIn(
  TOPIC_IDS.map((id): [TopicId, string] => [id, `${id}|${TOPIC_NAMES[id]}`]),
);
