export const LIGHT = {
  night: {
    sky: ["#060a24", "#111a45", "#2a3770"],
    pink: "#47295a",
    ochre: "#5c4a58",
    lime: "#666892",
    shade: "#0b0826",
    sea: "#101c45",
    green: "#10242f",
  },
  twilight: {
    sky: ["#1e2668", "#69488f", "#e5878a"],
    pink: "#8c3a6e",
    ochre: "#94604f",
    lime: "#ac8fa8",
    shade: "#241247",
    sea: "#2f3777",
    green: "#1d3540",
  },
  dawn: {
    sky: ["#7fa8d8", "#d3cfe0", "#ffe3c0"],
    pink: "#f29aa0",
    ochre: "#f5c581",
    lime: "#fdebdf",
    shade: "#6a4a92",
    sea: "#6fa3bd",
    green: "#46756a",
  },
  dusk: {
    sky: ["#3f55a0", "#d68fa6", "#ffd08a"],
    pink: "#e4545f",
    ochre: "#f59b31",
    lime: "#ffd7ae",
    shade: "#561b5c",
    sea: "#41598f",
    green: "#34523f",
  },
  day: {
    sky: ["#1558b5", "#4896d8", "#b5deee"],
    pink: "#e8648a",
    ochre: "#f5b530",
    lime: "#fbf0e0",
    shade: "#661a5e",
    sea: "#127fa6",
    green: "#2b7358",
  },
};

export const LAMP = "#ffbe55";
