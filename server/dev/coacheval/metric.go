package main

import "fmt"

// percentRange includes both ends.
type percentRange struct{ minimum, maximum float64 }

func requireAtLeast(percent float64) percentRange {
	return percentRange{minimum: percent, maximum: 100}
}

func requireAtMost(percent float64) percentRange {
	return percentRange{minimum: 0, maximum: percent}
}

func (r percentRange) String() string {
	if r.minimum == 0 {
		return fmt.Sprintf("at most %.0f%%", r.maximum)
	}
	return fmt.Sprintf("at least %.0f%%", r.minimum)
}

// metric is the share of samples that name describes.
type metric struct {
	name        string
	target      percentRange
	matchCount  int
	sampleCount int
}

func (m *metric) addSample(isMatch bool) {
	m.sampleCount++
	if isMatch {
		m.matchCount++
	}
}

func (m *metric) computePercent() float64 {
	return 100 * float64(m.matchCount) / float64(m.sampleCount)
}

func (m *metric) isTargetMet() bool {
	return m.computePercent() >= m.target.minimum && m.computePercent() <= m.target.maximum
}
