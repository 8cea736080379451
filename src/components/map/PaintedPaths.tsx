import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { PaintedPath } from './layers';

/** Compared by value, because an edit rebuilds every path of a layer but changes few. */
const PaintedPathView = memo(
  function SvgPath({ path: { key, data, paint } }: { path: PaintedPath }): ReactElement {
    return (
      <Path
        testID={`map-path-${key}`}
        d={data}
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
        {...paint}
      />
    );
  },
  ({ path: previous }, { path: next }) =>
    previous.data === next.data && JSON.stringify(previous.paint) === JSON.stringify(next.paint),
);

export function PaintedPaths({ paths }: { paths: readonly PaintedPath[] }): ReactElement {
  return (
    <>
      {paths.map(path => (
        <PaintedPathView key={path.key} path={path} />
      ))}
    </>
  );
}
