-- One form for every width, case and kana. Events and searches both pass through it.
create function search_form(text) returns text language sql immutable parallel safe
return translate(lower(normalize($1, nfkc)),
  'ぁあぃいぅうぇえぉおかがきぎくぐけげこごさざしじすずせぜそぞただちぢっつづてでとどなにぬねのはばぱひびぴふぶぷへべぺほぼぽまみむめもゃやゅゆょよらりるれろゎわゐゑをんゔゕゖ',
  'ァアィイゥウェエォオカガキギクグケゲコゴサザシジスズセゼソゾタダチヂッツヅテデトドナニヌネノハバパヒビピフブプヘベペホボポマミムメモャヤュユョヨラリルレロヮワヰヱヲンヴヵヶ');

alter table events
  add beginners_welcome boolean not null default false,
  add search_text text not null generated always as
    (search_form(title || ' ' || venue_name || ' ' || description)) stored,
  -- Only a link that holds it shows the event to someone who is signed out.
  add share_key text not null default left(md5(gen_random_uuid()::text), 16);
