package main

import (
	"sync/atomic"
	"time"
)

// adjustableClock keeps running from whatever time it was last set to.
type adjustableClock struct {
	offsetNanoseconds atomic.Int64
}

func (c *adjustableClock) Now() time.Time {
	return time.Now().Add(time.Duration(c.offsetNanoseconds.Load()))
}

func (c *adjustableClock) setTime(now time.Time) {
	c.offsetNanoseconds.Store(int64(time.Until(now)))
}
