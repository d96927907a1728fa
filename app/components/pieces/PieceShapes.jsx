import { Fragment } from "react";
import { Defs, LinearGradient, Path, RadialGradient, Stop } from "react-native-svg";

function Gradient({ id, paint: { from, to, stops } }) {
  const children = stops.map(({ offset, colour, opacity }, index) => (
    <Stop key={index} offset={offset} stopColor={colour} stopOpacity={opacity} />
  ));
  if (!from) return <RadialGradient id={id}>{children}</RadialGradient>;
  const ends = { x1: from[0], y1: from[1], x2: to[0], y2: to[1] };
  return (
    <LinearGradient id={id} gradientUnits="userSpaceOnUse" {...ends}>
      {children}
    </LinearGradient>
  );
}

export default function PieceShapes({ layer, prefix }) {
  return layer.shapes.map(({ path, paint, width }, index) => {
    const id = `${prefix}-${layer.id}-${index}`;
    const ink = paint.stops ? `url(#${id})` : paint;
    const look = width ? { fill: "none", stroke: ink, strokeWidth: width } : { fill: ink };
    return (
      <Fragment key={index}>
        {paint.stops && (
          <Defs>
            <Gradient id={id} paint={paint} />
          </Defs>
        )}
        <Path d={path.d} {...look} />
      </Fragment>
    );
  });
}
