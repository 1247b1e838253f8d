// In JavaScript, because PostgreSQL may have no Japanese collation.
const japanese = new Intl.Collator('ja');

/** Fixes the order of names in each tournament that is already drawn. */
exports.up = async ({db}) => {
  const drawn = await db.select(`
    select t.id, t.standings,
      json_agg(json_build_object('teamId', e.team_id, 'name', e.name)) as entrants
    from tournaments t join team_entries e on e.tournament_id = t.id
    where t.draw_revision is not null and e.seed is not null group by t.id`);

  for (const {id, standings, entrants} of drawn) {
    const order = entrants
      .sort((a, b) => japanese.compare(a.name, b.name))
      .map(({teamId}) => teamId);
    // A team may have been renamed since, so level rows keep the order they have.
    const recordOf = teamId => {
      const row = standings.find(standing => standing.teamId === teamId);
      return [row.points, row.goalsFor, row.goalsAgainst].join();
    };
    const tabled = standings.map(({teamId}) => teamId);
    const kept = order.flatMap(teamId =>
      tabled.splice(
        tabled.findIndex(other => recordOf(other) === recordOf(teamId)),
        1,
      ),
    );
    await db.query(
      `update team_entries set name_rank = array_position($1::uuid[], team_id)
      where tournament_id = $2`,
      [kept, id],
    );
  }
};
