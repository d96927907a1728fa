import { poseAt } from "../../core/pieces/motion.js";
import { layerMarkup, transformOf } from "../../core/pieces/svg.js";

const create = (tag) => document.createElementNS("http://www.w3.org/2000/svg", tag);
let pictures = 0;

/** One SVG with a group per layer. Stacked SVGs are several times slower without a GPU. */
export function createCanvas() {
  pictures += 1;
  const prefix = `piece${pictures}`;
  const svg = create("svg");
  svg.setAttribute("preserveAspectRatio", "none");
  svg.setAttribute("aria-hidden", "true");
  let groups = new Map();

  function show({ width, height, layers }) {
    const viewBox = `0 0 ${width} ${height}`;
    if (svg.getAttribute("viewBox") !== viewBox) svg.setAttribute("viewBox", viewBox);
    const kept = new Map(layers.map(({ id }) => [id, groups.get(id) ?? { node: create("g") }]));
    groups.forEach(({ node }, id) => kept.has(id) || node.remove());
    groups = kept;
    layers.forEach((layer, index) => {
      const group = groups.get(layer.id);
      const markup = layerMarkup(layer, prefix);
      if (markup !== group.markup) group.node.innerHTML = markup;
      Object.assign(group, { markup, motion: layer.motion });
      const inPlace = svg.childNodes[index] ?? null;
      if (inPlace !== group.node) svg.insertBefore(group.node, inPlace);
    });
  }

  function move(seconds) {
    groups.forEach(({ node, motion }) => {
      if (!motion) return;
      const pose = poseAt(motion, seconds);
      node.setAttribute("transform", transformOf(pose, motion.pivot));
      if (!motion.dim && !motion.pass) return;
      // Inherited by each shape, where `opacity` would draw the group off screen first.
      node.style.fillOpacity = node.style.strokeOpacity = pose.opacity.toFixed(2);
      node.style.visibility = pose.opacity > 0 ? "" : "hidden";
    });
  }

  return { svg, show, move };
}
