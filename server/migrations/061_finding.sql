-- One form for every width, case and kana. Events and searches both pass through it.
-- Normalising can turn one character into 18, so the result is cut above any real text's length.
create function search_form(text) returns text language sql immutable parallel safe
return translate(lower(left(normalize($1, nfkc), 3000)),
  'ぁあぃいぅうぇえぉおかがきぎくぐけげこごさざしじすずせぜそぞただちぢっつづてでとどなにぬねのはばぱひびぴふぶぷへべぺほぼぽまみむめもゃやゅゆょよらりるれろゎわゐゑをんゔゕゖ',
  'ァアィイゥウェエォオカガキギクグケゲコゴサザシジスズセゼソゾタダチヂッツヅテデトドナニヌネノハバパヒビピフブプヘベペホボポマミムメモャヤュユョヨラリルレロヮワヰヱヲンヴヵヶ');

alter table events
  add beginners_welcome boolean not null default false,
  add search_text text not null generated always as
    (search_form(title || ' ' || venue_name || ' ' || description)) stored,
  -- Only a link that holds it shows the event to someone who is signed out.
  add share_key text not null default left(md5(gen_random_uuid()::text), 16);
