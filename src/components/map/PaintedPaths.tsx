import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { PaintedPath } from './layers';

export const PaintedPaths = memo(function PaintedPathList({
  paths,
}: {
  paths: readonly PaintedPath[];
}): ReactElement {
  return (
    <>
      {paths.map(({ key, data, paint }) => (
        <Path
          key={key}
          testID={`map-path-${key}`}
          d={data}
          fill="none"
          strokeLinecap="round"
          strokeLinejoin="round"
          {...paint}
        />
      ))}
    </>
  );
});
