import type {ReactNode} from 'react';
import {moderatorLogin, PASSWORD, testLogins} from '../seed/people';

/** Beside the phone in a desktop window: how to get in, and what to try. */
export const VisitorGuide = ({serverUrl}: {serverUrl: string}): ReactNode => (
  <>
    <h2>Try Hitoase</h2>
    <p>
      Sign in as Aki, who runs a futsal league that is under way. Then sign in
      as Ren in a private window, and watch the table move as she enters a
      result.
    </p>
    <dl>
      <dt>Players</dt>
      {testLogins.map(login => (
        <dd key={login}>{login}</dd>
      ))}
      <dt>Moderator</dt>
      <dd>{moderatorLogin}</dd>
      <dt>Password</dt>
      <dd>{PASSWORD}</dd>
    </dl>
    <a href={`${serverUrl}/console`} target="console">
      Moderation console
    </a>
    <a href={`${serverUrl}/dev/mailbox`} target="mailbox">
      Mailbox
    </a>
  </>
);
