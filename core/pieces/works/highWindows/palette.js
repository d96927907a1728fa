export const LIGHT = {
  night: { sky: ["#061c2a", "#12495a", "#3f8c84"], lit: "#12343f", shade: "#05141e" },
  twilight: { sky: ["#0b2742", "#2f5f75", "#e09a68"], lit: "#74545c", shade: "#101f35" },
  dawn: { sky: ["#6a9bb0", "#d5cfc2", "#fbd3ae"], lit: "#f9bda2", shade: "#35506e" },
  dusk: { sky: ["#24597a", "#d9a98c", "#fbc66e"], lit: "#f47f45", shade: "#22284a" },
  day: { sky: ["#3d97a8", "#9dcfca", "#f1ead0"], lit: "#fbe9c6", shade: "#2a5a70" },
};

export const WEATHER = {
  cloud: { sky: ["#587d92", "#94afb4", "#ece4cf"], lit: "#e2c9a8", shade: "#34505e" },
  rain: { sky: ["#2b4156", "#56748a", "#9fb2b8"], lit: "#62798a", shade: "#1b2c3e" },
  snow: { sky: ["#8792a8", "#b9bfcd", "#ebe7e6"], lit: "#e9e6ea", shade: "#566078" },
  fog: { sky: ["#b9bdb4", "#d9d7c8", "#e8e2d0"], lit: "#b6b5a8", shade: "#687578" },
  storm: { sky: ["#10121f", "#33334a", "#8b7f78"], lit: "#5f5a64", shade: "#10121d" },
};
