import ArtworkDetail from "../artwork/ArtworkDetail";
import Player from "../player/Player";

const IMMERSIVE = { animation: "fade", autoHideHomeIndicator: true, gestureEnabled: false };

export const discoverRoutes = [
  { name: "Artwork", component: ArtworkDetail, path: "artworks/:id" },
  { name: "Player", component: Player, path: "play", options: IMMERSIVE },
];
