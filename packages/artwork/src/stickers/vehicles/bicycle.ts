import { PALETTE } from "../palette";
import { fillCircles, fillPath, mirrorPath, strokePath, type Drawing } from "../shapes";

export const bicycle: Drawing = {
  silhouette: [
    fillPath(PALETTE.white, "M23,66 L37,36 L68,34 L68,27 L88,30 L86,50 L77,66 L50,69 Z"), // Closes the gaps in the frame
    fillCircles(PALETTE.grayDark, 21, [23, 67], [77, 67]), // Tires
    strokePath(PALETTE.grayDark, 4, "M37,38 L34,27 M68,34 L65,20 Q64,16 56,17"), // Seat post and handlebar
    strokePath(PALETTE.brownDark, 7, "M26,26 L41,27"), // Saddle
    fillPath(PALETTE.yellow, "M73,27 L91,27 L88,40 L76,40 Z", 2), // Basket
    fillCircles(PALETTE.yellow, 7, [49, 68]), // Chainring
  ],
  details: [
    fillCircles(PALETTE.blueLight, 15.5, [23, 67], [77, 67]), // Wheels
    strokePath(PALETTE.white, 1.5, mirrorPath("M23,53 L23,81 M9,67 L37,67 M13,57 L33,77 M13,77 L33,57")), // Spokes
    strokePath(PALETTE.red, 5, "M23,67 L37,39 L49,67 Z M37,39 L68,37 L49,67 M67,31 L77,67"), // Frame
    fillCircles(PALETTE.yellow, 4, [23, 67], [77, 67], [49, 68]), // Hubs
    strokePath(PALETTE.grayDark, 2.6, "M49,68 L52,73"), // Crank
    strokePath(PALETTE.yellowDark, 1.7, "M75,31 L89,31 M76,36 L88,36"), // Basket weave
  ],
};
