/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type {ComponentChildren, VNode} from 'preact';

interface Props {
  teamId: string | null;
  children: ComponentChildren;
}

/** A name that opens its entrant's matches, or the placeholder of one not yet known. */
export const Entrant = ({teamId, children}: Props): VNode =>
  teamId ? (
    <button class="name" data-team={teamId}>
      {children}
    </button>
  ) : (
    <span class="name soft">{children}</span>
  );
