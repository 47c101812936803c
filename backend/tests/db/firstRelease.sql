-- Made-up rows as the first migration stored them. Never change them to suit a later one.

insert into users (email, display_name, display_name_key, folded_name, language, terms_accepted_at)
values ('camper@example.org', 'Early Bird', 'early bird', 'early bird', 'de', now());

insert into sessions (user_id, token_hash)
select id, translate(encode(sha256('first-release'), 'base64'), '+/=', '-_') from users;

insert into push_devices (token, platform, user_id, session_id)
select 'device-token', 'android', user_id, id from sessions;

insert into campsites (osm_id, imported, edited, lat, lon, status, country, time_zone)
values (
  'node/1', '{"name": "Alder Bank", "lat": 42.5, "lon": 1.5, "tents": true}',
  '{"showers": {"value": true, "by": "owner", "at": "2027-01-01T00:00:00.000Z"}}',
  42.5, 1.5, 'active', 'AD', 'Europe/Andorra'
);

insert into reviews (user_id, campsite_id, text, language, rating)
select users.id, campsites.id, 'Level pitches and a quiet night.', 'en', 4 from users, campsites;

insert into campsite_ratings select id, 4, 1 from campsites;

insert into listings (id, number, name, lat, lon, x, y, strip, traits, rank)
select id, number, 'Alder Bank', lat, lon, 33834052, 24786034, 756, 113, 40 << 24 from campsites;
