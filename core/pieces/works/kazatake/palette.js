export const LIGHT = {
  night: { paper: ["#1d2c4e", "#3a4f78"], ink: "#04060d", wash: "#6f83ab" },
  twilight: { paper: ["#4c4a72", "#b98a74"], ink: "#0b0911", wash: "#c9a79a" },
  dawn: { paper: ["#dcd3d6", "#f8dcc6"], ink: "#1d1a20", wash: "#fff3e8" },
  dusk: { paper: ["#c8923c", "#efcd82"], ink: "#1a120b", wash: "#fbe8b4" },
  day: { paper: ["#ebe3d0", "#f6f0e1"], ink: "#141615", wash: "#fffdf6" },
};

export const WEATHER = {
  cloud: { paper: ["#bdbdb6", "#e4e1d6"], ink: "#181a1b", wash: "#85888a" },
  rain: { paper: ["#77898a", "#d0d7c8"], ink: "#0e1918", wash: "#dfe5da" },
  snow: { paper: ["#7d848f", "#bcc0c4"], ink: "#16181d", wash: "#f3f4f5" },
  fog: { paper: ["#dcded9", "#eeeeea"], ink: "#343a3a", wash: "#f6f6f2" },
  storm: { paper: ["#33373a", "#a39f8b"], ink: "#060707", wash: "#24272a" },
};
