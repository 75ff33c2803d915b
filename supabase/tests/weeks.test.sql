begin;
select no_plan();

-- Each week, with the moment at which it ends.
create temporary table weeks (label text, time_zone text, monday date, ends timestamptz);
insert into weeks values
  ('an ordinary week', 'Asia/Tokyo', '2026-06-01', '2026-06-07 15:00Z'),
  ('New Year', 'Asia/Tokyo', '2026-12-28', '2027-01-03 15:00Z'),
  ('New Year on a Monday', 'Asia/Kathmandu', '2028-12-25', '2028-12-31 18:15Z'),
  ('a leap day', 'Asia/Kathmandu', '2028-02-28', '2028-03-05 18:15Z'),
  ('before clocks go forward', 'America/Los_Angeles', '2026-02-23', '2026-03-02 08:00Z'),
  ('clocks go forward', 'America/Los_Angeles', '2026-03-02', '2026-03-09 07:00Z'),
  ('clocks go back', 'America/Los_Angeles', '2025-10-27', '2025-11-03 08:00Z'),
  ('New Year', 'America/Los_Angeles', '2025-12-29', '2026-01-05 08:00Z'),
  ('clocks go back', 'Pacific/Auckland', '2026-03-30', '2026-04-05 12:00Z'),
  ('clocks go forward', 'Pacific/Auckland', '2026-09-21', '2026-09-27 11:00Z'),
  ('New Year', 'Pacific/Auckland', '2026-12-28', '2027-01-03 11:00Z'),
  ('a Monday with no midnight', 'Asia/Tehran', '2021-03-15', '2021-03-21 20:30Z'),
  ('a Sunday whose last hour repeats', 'Asia/Tehran', '2020-09-14', '2020-09-20 20:30Z');

select is(private.end_of_week(monday, time_zone), ends, format('%s, %s: the end', time_zone, label))
from weeks;

select is(
  array[private.week_of(ends - interval '1 microsecond', time_zone), private.week_of(ends, time_zone)],
  array[monday, monday + 7],
  format('%s, %s: posts change week at that same moment', time_zone, label)
)
from weeks;

select * from finish();
rollback;
