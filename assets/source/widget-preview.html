<!doctype html>
<!-- The light steps style of widgets/android-widget.tsx, at its minimum height. -->
<style>
  @font-face {
    font-family: Manrope;
    src: url(../../node_modules/@expo-google-fonts/manrope/600SemiBold/Manrope_600SemiBold.ttf);
  }
  @font-face {
    font-family: Manrope;
    font-weight: bold;
    src: url(../../node_modules/@expo-google-fonts/manrope/800ExtraBold/Manrope_800ExtraBold.ttf);
  }
  main {
    display: grid;
    align-content: center;
    width: 126px;
    height: 126px;
    padding: 12px;
    border-radius: 24px;
    background: #fafafa;
    color: #6a6a6a;
    font: 13px Manrope;
  }
</style>
<main>
  <span>Today</span>
  <b style="font-size: 28px; color: #0a0a0a">6,240</b>
  <span>of 8,000 steps</span>
  <div style="margin-top: 6px; border-radius: 3px; background: #e4e4e4">
    <div style="width: 78%; height: 6px; border-radius: 3px; background: #12804a"></div>
  </div>
</main>
