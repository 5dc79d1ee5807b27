- id: d-2400
  level: B1
  topic: Work
  title: Three tasks, all urgent
  voices: { Jiho: male, Marcy: female }
  sentences:
    - id: s-2400-00
      speaker: Marcy
      english: Could you put together a price list for me by tomorrow?
      korean: 내일까지 가격표 하나 만들어 줄 수 있어요?
      notes:
        - phrase: put together
          meaning: (자료를 모아) 만들다
          explanation: 흩어진 정보를 모아 문서나 계획을 만들 때 make보다 자주 써요.
    - id: s-2400-01
      speaker: Jiho
      english: I can, but I've already got a lot on my plate.
      korean: 할 수는 있는데, 이미 맡은 일이 많아서요.
      notes:
        - phrase: a lot on my plate
          meaning: 할 일이 많은
          explanation: 접시에 음식이 가득한 모습에서 온 말이에요. 일을 더 받기 어렵다고 돌려 말할 때 좋아요.
    - id: s-2400-02
      speaker: Jiho
      english: You also asked for the budget and the customer survey.
      korean: 예산안이랑 고객 설문도 요청하셨잖아요.
    - id: s-2400-03
      speaker: Marcy
      english: Did I say those were due tomorrow, too?
      korean: 그것들도 내일까지라고 했던가요?
    - id: s-2400-04
      speaker: Jiho
      english: You did, and I can only finish two of them properly.
      korean: 네, 그런데 제대로 끝낼 수 있는 건 두 개뿐이에요.
    - id: s-2400-05
      speaker: Jiho
      english: Which one would you like me to do first?
      korean: 어느 것부터 하면 좋을까요?
    - id: s-2400-06
      speaker: Marcy
      english: The price list, because a client is waiting for it.
      korean: 가격표요. 고객이 기다리고 있거든요.
    - id: s-2400-07
      speaker: Marcy
      english: Do the budget next, and the survey can wait.
      korean: 그다음에 예산안을 하고, 설문은 나중에 해도 돼요.
      notes:
        - phrase: can wait
          meaning: 급하지 않다
          explanation: 일을 주어로 쓰면 미뤄도 된다는 뜻이에요. 급한 일은 It can't wait라고 해요.
    - id: s-2400-08
      speaker: Jiho
      english: All right, I'll move the survey to next Wednesday.
      korean: 알겠습니다, 설문은 다음 주 수요일로 옮길게요.

- id: d-2401
  level: B1
  topic: Work
  title: Copy me on that email
  voices: { Vera: female, Andy: male }
  sentences:
    - id: s-2401-00
      speaker: Vera
      english: Could you copy me on your emails to the factory from now on?
      korean: 앞으로 공장에 메일 보낼 때 저도 참조에 넣어 줄래요?
      notes:
        - phrase: copy me on
          meaning: 나를 참조에 넣다
          explanation: 메일의 참조 칸에 넣어 달라는 말이에요. cc me라고도 해요.
    - id: s-2401-01
      speaker: Andy
      english: Sure, but I should warn you that we write about twenty times a day.
      korean: 그럼요. 그런데 미리 말씀드리면 하루에 스무 통쯤 주고받아요.

- id: d-2402
  level: B1
  topic: Work
  title: Asking for a raise
  voices: { Nadia: female, Howard: male }
  sentences:
    - id: s-2402-00
      speaker: Nadia
      english: Thanks for making time, Howard. I'd like to talk about my salary.
      korean: 시간 내 주셔서 감사해요, 팀장님. 제 연봉 얘기를 하고 싶어서요.
      notes:
        - phrase: making time
          meaning: 시간을 내는 것
          explanation: 바쁜 중에 일부러 시간을 낸다는 뜻이라 감사 인사에 잘 어울려요.
    - id: s-2402-01
      speaker: Howard
      english: I had a feeling this was coming. Go ahead.
      korean: 이 얘기가 나올 것 같더라고요. 말해 봐요.
    - id: s-2402-02
      speaker: Nadia
      english: I've been here for three years, and my job has changed a lot.
      korean: 입사한 지 3년 됐는데 그동안 업무가 많이 달라졌어요.
    - id: s-2402-03
      speaker: Nadia
      english: Since Carl left, I've taken on all of his clients.
      korean: 칼 씨가 나간 뒤로 그분 고객을 전부 제가 맡았고요.
      notes:
        - phrase: taken on
          meaning: (일을) 떠맡은
          explanation: 기존 업무에 더해 새 책임을 맡을 때 take on을 써요.
    - id: s-2402-04
      speaker: Howard
      english: And you haven't lost a single one, which I've noticed.
      korean: 그러고도 한 곳도 안 놓쳤죠. 알고 있어요.
    - id: s-2402-05
      speaker: Howard
      english: What kind of number did you have in mind?
      korean: 어느 정도를 생각하고 있어요?
      notes:
        - phrase: have in mind
          meaning: 염두에 두다
          explanation: 상대가 생각해 둔 금액이나 날짜를 물을 때 자주 써요.
    - id: s-2402-06
      speaker: Nadia
      english: I think a ten percent raise would be fair.
      korean: 10퍼센트 인상이 적당하다고 생각합니다.
      notes:
        - phrase: raise
          meaning: 급여 인상
          explanation: 미국에서는 명사 raise만으로 급여가 오르는 것을 뜻해요.
    - id: s-2402-07
      speaker: Howard
      english: That's more than anyone on the team got last year.
      korean: 작년에 우리 팀에서 그만큼 오른 사람은 없어요.
    - id: s-2402-08
      speaker: Nadia
      english: I understand, but it's what other companies pay for this work.
      korean: 이해합니다만 다른 회사들은 이 업무에 그 정도를 줘요.
    - id: s-2402-09
      speaker: Nadia
      english: I've brought a few job ads, if you'd like to see them.
      korean: 보고 싶으실까 해서 채용 공고도 몇 개 가져왔어요.
    - id: s-2402-10
      speaker: Howard
      english: I can see that you've done your homework.
      korean: 준비를 단단히 해 왔네요.
      notes:
        - phrase: done your homework
          meaning: 사전 조사를 한
          explanation: 직장에서는 숙제가 아니라 미리 꼼꼼히 알아봤다는 칭찬이에요.
    - id: s-2402-11
      speaker: Howard
      english: I can approve five percent myself, starting next month.
      korean: 5퍼센트는 다음 달부터 제 선에서 승인할 수 있어요.
    - id: s-2402-12
      speaker: Nadia
      english: I appreciate that. Who would have to approve the rest?
      korean: 감사합니다. 나머지는 어느 분이 승인하셔야 하나요?
    - id: s-2402-13
      speaker: Howard
      english: The director, and she'll want to see your results in writing.
      korean: 이사님이요. 성과를 문서로 보고 싶어 하실 거예요.
    - id: s-2402-14
      speaker: Nadia
      english: I can send you a summary by the end of the day.
      korean: 오늘 퇴근 전까지 요약해서 보내 드릴 수 있어요.
    - id: s-2402-15
      speaker: Howard
      english: I can't promise anything, but I'll do my best.
      korean: 장담은 못 하지만 최선을 다해 볼게요.
    - id: s-2402-16
      speaker: Nadia
      english: Could we meet again in two weeks to see where things stand?
      korean: 2주 뒤에 다시 뵙고 진행 상황을 확인해도 될까요?
      notes:
        - phrase: where things stand
          meaning: 일이 어디까지 왔는지
          explanation: 아직 결론이 나지 않은 일의 현재 상황을 가리켜요.
    - id: s-2402-17
      speaker: Howard
      english: Yes, put it on my calendar, and I'll talk to her before then.
      korean: 그래요, 제 일정에 넣어 둬요. 그 전에 이사님과 얘기해 볼게요.

- id: d-2403
  level: B1
  topic: Work
  title: The wrong price went out
  voices: { Caleb: male, Ms. Ito: female }
  sentences:
    - id: s-2403-00
      speaker: Caleb
      english: I made a mistake, and I wanted you to hear it from me.
      korean: 제가 실수를 했는데, 직접 말씀드리고 싶어서 왔습니다.
      notes:
        - phrase: hear it from me
          meaning: 나한테서 직접 듣다
          explanation: 나쁜 소식을 남을 통해 알기 전에 먼저 털어놓을 때 써요.
    - id: s-2403-01
      speaker: Ms. Ito
      english: Okay, sit down and tell me what happened.
      korean: 그래요, 앉아서 무슨 일인지 말해 봐요.
    - id: s-2403-02
      speaker: Caleb
      english: I left out a zero in the price I sent to a client.
      korean: 고객에게 보낸 가격에서 영을 하나 빠뜨렸습니다.
      notes:
        - phrase: left out
          meaning: 빠뜨렸다
          explanation: 들어가야 할 것을 넣지 않았다는 뜻이에요. 실수에도, 일부러 뺄 때도 써요.
    - id: s-2403-03
      speaker: Caleb
      english: They think the whole job will cost nine hundred dollars.
      korean: 그쪽은 전체 비용이 900달러인 줄 알고 있어요.
    - id: s-2403-04
      speaker: Ms. Ito
      english: No wonder they answered so fast. Have they signed anything?
      korean: 어쩐지 답이 빠르더라. 서명한 건 있어요?
      notes:
        - phrase: No wonder
          meaning: 어쩐지 ~하더라
          explanation: 이상했던 일의 이유를 알게 됐을 때 써요. 뒤에 문장을 그대로 붙여요.
    - id: s-2403-05
      speaker: Caleb
      english: Not yet, so I was going to send another email.
      korean: 아직 없어서 메일을 다시 보내려고 했습니다.
    - id: s-2403-06
      speaker: Ms. Ito
      english: Call them instead, and apologize before you explain.
      korean: 메일 말고 전화를 해요. 설명하기 전에 사과부터 하고요.
    - id: s-2403-07
      speaker: Caleb
      english: What should I say if they get upset?
      korean: 그쪽에서 화를 내면 뭐라고 할까요?
    - id: s-2403-08
      speaker: Ms. Ito
      english: Offer free delivery, and if that doesn't work, pass them to me.
      korean: 무료 배송을 제안하고, 그래도 안 되면 저한테 넘겨요.

- id: d-2404
  level: B1
  topic: Work
  title: Leaving early for the dentist
  voices: { Rhonda: female, Sean: male }
  sentences:
    - id: s-2404-00
      speaker: Rhonda
      english: Would you mind if I left an hour early today?
      korean: 오늘 한 시간 일찍 가도 괜찮을까요?
      notes:
        - phrase: Would you mind if
          meaning: ~해도 괜찮을까요
          explanation: mind는 '꺼리다'라서 허락할 때 No나 Not at all로 답해요.
    - id: s-2404-01
      speaker: Rhonda
      english: It was the only time my dentist could see me.
      korean: 치과 예약이 그 시간밖에 안 돼서요.
    - id: s-2404-02
      speaker: Sean
      english: Not at all, as long as someone's covering the phones.
      korean: 그럼요, 전화 받을 사람만 있으면요.
    - id: s-2404-03
      speaker: Rhonda
      english: I've already asked Miguel, and he said he'd do it.
      korean: 미겔 씨한테 벌써 부탁했는데 해 주겠대요.

- id: d-2405
  level: B1
  topic: Work
  title: An invoice thirty days late
  voices: { Gwen: female, Mr. Novak: male }
  sentences:
    - id: s-2405-00
      speaker: Gwen
      english: I'm calling to follow up on the invoice I sent in March.
      korean: 3월에 보내 드린 청구서 건으로 확인차 전화드렸어요.
      notes:
        - phrase: follow up on
          meaning: ~의 진행을 확인하다
          explanation: 답이 없는 일을 재촉하는 티 없이 다시 챙길 때 쓰는 업무 표현이에요.
    - id: s-2405-01
      speaker: Mr. Novak
      english: For the logo design? I thought we'd already paid that.
      korean: 로고 디자인 건이요? 이미 지급한 줄 알았는데요.
    - id: s-2405-02
      speaker: Gwen
      english: I'm afraid not, and it's now thirty days overdue.
      korean: 안 들어왔어요. 기한이 벌써 30일 지났고요.
      notes:
        - phrase: overdue
          meaning: 기한이 지난
          explanation: 밀린 기간을 앞에 붙여요. 요금이나 도서관 책에도 써요.
    - id: s-2405-03
      speaker: Mr. Novak
      english: Let me look. It seems it went to someone who's left the company.
      korean: 확인해 볼게요. 퇴사한 직원 앞으로 갔던 것 같네요.
    - id: s-2405-04
      speaker: Mr. Novak
      english: If you send it again, we'll pay it next month.
      korean: 다시 보내 주시면 다음 달에 지급하겠습니다.
    - id: s-2405-05
      speaker: Gwen
      english: I work for myself, so another month would be really difficult.
      korean: 제가 혼자 일하는 사람이라 한 달을 더 기다리기는 정말 어려워요.
      notes:
        - phrase: work for myself
          meaning: 자영업을 하다
          explanation: 고용주 없이 프리랜서나 개인 사업자로 일한다는 뜻이에요.
    - id: s-2405-06
      speaker: Gwen
      english: Is there any chance you could pay it this week?
      korean: 혹시 이번 주에 지급해 주실 수 없을까요?
    - id: s-2405-07
      speaker: Mr. Novak
      english: Since it was our mistake, I'll make sure it goes out Friday.
      korean: 저희 실수니까 금요일에 꼭 나가도록 하겠습니다.
    - id: s-2405-08
      speaker: Gwen
      english: Great, I'm sending it to you directly as we speak.
      korean: 좋습니다, 지금 바로 담당자님께 보내 드릴게요.

- id: d-2406
  level: B1
  topic: Work
  title: Fish in the office microwave
  voices: { Darnell: male, Patty: female }
  sentences:
    - id: s-2406-00
      speaker: Darnell
      english: Someone's been heating up fish in the microwave again.
      korean: 누가 또 전자레인지에 생선을 데웠네요.
      notes:
        - phrase: heating up
          meaning: 데우는
          explanation: 식은 음식을 다시 데울 때 써요. 전자레인지는 range가 아니라 microwave예요.
    - id: s-2406-01
      speaker: Darnell
      english: I'm thinking of putting an angry note on the door.
      korean: 문에다 한마디 세게 써 붙일까 봐요.
    - id: s-2406-02
      speaker: Patty
      english: Is it really that bad? I can hardly smell it.
      korean: 그렇게 심해요? 전 냄새가 거의 안 나는데요.
      notes:
        - phrase: can hardly
          meaning: 거의 ~할 수 없다
          explanation: hardly에 이미 부정의 뜻이 있어서 not을 같이 쓰지 않아요.
    - id: s-2406-03
      speaker: Darnell
      english: A visitor just asked me if we were near the ocean.
      korean: 방금 방문객이 여기 바다 근처냐고 물었어요.
    - id: s-2406-04
      speaker: Patty
      english: Well, maybe that person's doctor told her to eat more fish.
      korean: 뭐, 그 사람은 의사한테 생선을 더 먹으라는 말을 들었을지도 모르죠.
    - id: s-2406-05
      speaker: Darnell
      english: Patty, what's in the box behind your back?
      korean: 패티 씨, 등 뒤에 든 통에 뭐가 있어요?
    - id: s-2406-06
      speaker: Patty
      english: Fine, you caught me. I'll eat it cold from now on.
      korean: 그래요, 들켰네요. 앞으로는 안 데우고 먹을게요.
      notes:
        - phrase: you caught me
          meaning: 들켰네요
          explanation: 숨기던 일을 장난스럽게 인정할 때 써요.

- id: d-2407
  level: B1
  topic: Work
  title: Promoted to team leader
  voices: { Oscar: male, Mirae: female }
  sentences:
    - id: s-2407-00
      speaker: Oscar
      english: I just heard that you got promoted. Congratulations!
      korean: 승진하셨다는 얘기 방금 들었어요. 축하해요!
      notes:
        - phrase: got promoted
          meaning: 승진했다
          explanation: 승진은 회사가 시켜 주는 것이라 수동형으로 말해요.
    - id: s-2407-01
      speaker: Mirae
      english: Thanks, although I'm more nervous than excited right now.
      korean: 고마워요. 지금은 기쁘기보다 긴장되지만요.
    - id: s-2407-02
      speaker: Oscar
      english: You've been doing the job for a year anyway.
      korean: 어차피 1년째 그 일을 하고 있었잖아요.
    - id: s-2407-03
      speaker: Oscar
      english: The only difference is that now they'll pay you for it.
      korean: 이제 그만큼 돈을 받는다는 것만 다르죠.

- id: d-2408
  level: B1
  topic: Work
  title: Handing over before leave
  voices: { Simone: female, Arturo: male }
  sentences:
    - id: s-2408-00
      speaker: Simone
      english: My maternity leave starts on Monday, so let's go over everything.
      korean: 월요일부터 출산 휴가니까 전체적으로 한번 짚어 봐요.
      notes:
        - phrase: go over
          meaning: 하나씩 짚어 보다
          explanation: 내용을 처음부터 훑으며 확인할 때 써요.
    - id: s-2408-01
      speaker: Arturo
      english: I've read your notes, and most of it seems clear.
      korean: 정리해 주신 걸 읽어 봤는데 대부분 이해돼요.
    - id: s-2408-02
      speaker: Arturo
      english: But why is there a red star next to Mr. Blake?
      korean: 그런데 블레이크 씨 옆에는 왜 빨간 별표가 있어요?
    - id: s-2408-03
      speaker: Simone
      english: He never reads his email, so you'll have to call him.
      korean: 메일을 절대 안 읽으셔서 전화를 해야 해요.
    - id: s-2408-04
      speaker: Simone
      english: And if you ask about his garden, he'll order twice as much.
      korean: 그리고 정원 얘기를 여쭤보면 주문을 두 배로 하세요.
      notes:
        - phrase: twice as much
          meaning: 두 배만큼
          explanation: 배수는 as much 앞에 와요. 세 배는 three times as much예요.
    - id: s-2408-05
      speaker: Arturo
      english: Good to know. Can I text you if I get stuck?
      korean: 좋은 정보네요. 막히면 문자해도 돼요?
      notes:
        - phrase: get stuck
          meaning: 막히다
          explanation: 방법을 몰라 일이 더 나아가지 않을 때 써요.
    - id: s-2408-06
      speaker: Simone
      english: Honestly, I'd rather you asked Joan, since she knows all my clients.
      korean: 솔직히 조앤 씨한테 물어보면 좋겠어요. 제 고객을 다 아시거든요.
    - id: s-2408-07
      speaker: Arturo
      english: Of course, I won't contact you until you're back.
      korean: 그럼요, 복귀하실 때까지 연락 안 드릴게요.
    - id: s-2408-08
      speaker: Simone
      english: Then let's call Mr. Blake now so I can introduce you.
      korean: 그럼 소개해 드릴 테니 지금 블레이크 씨께 전화해요.

- id: d-2409
  level: B1
  topic: Work
  title: A gap on the resume
  voices: { Recruiter: male, Yujin: female }
  sentences:
    - id: s-2409-00
      speaker: Recruiter
      english: I see there's a two-year gap on your resume.
      spoken: I see there's a two-year gap on your rez-oo-may.
      korean: 이력서에 2년 공백이 있네요.
    - id: s-2409-01
      speaker: Recruiter
      english: Could you tell me what you were doing during that time?
      korean: 그동안 무엇을 하셨는지 말씀해 주시겠어요?
    - id: s-2409-02
      speaker: Yujin
      english: My father got sick, so I took time off to look after him.
      korean: 아버지가 편찮으셔서 간병하느라 일을 쉬었습니다.
      notes:
        - phrase: took time off
          meaning: 일을 쉬었다
          explanation: 며칠 휴가부터 몇 년의 휴직까지 기간에 상관없이 쓸 수 있어요.
    - id: s-2409-03
      speaker: Recruiter
      english: I'm sorry to hear that. I hope he's doing better.
      korean: 힘드셨겠네요. 지금은 나아지셨기를 바랍니다.
    - id: s-2409-04
      speaker: Yujin
      english: He's fully recovered, and he keeps telling me to get a job.
      korean: 완쾌하셨고, 이제는 저더러 취직하라고 성화세요.
    - id: s-2409-05
      speaker: Recruiter
      english: Tax rules have changed quite a bit since you last worked.
      korean: 마지막으로 일하신 뒤로 세법이 꽤 바뀌었는데요.
      notes:
        - phrase: quite a bit
          meaning: 꽤 많이
          explanation: a bit이 들어 있지만 '조금'이 아니라 '상당히'라는 뜻이에요.
    - id: s-2409-06
      speaker: Yujin
      english: I've kept up with them by taking online courses at night.
      korean: 밤에 온라인 강의를 들으면서 계속 따라왔습니다.
      notes:
        - phrase: kept up with
          meaning: 뒤처지지 않고 따라갔다
          explanation: 계속 바뀌는 소식이나 기술을 놓치지 않는다는 뜻이에요.
    - id: s-2409-07
      speaker: Yujin
      english: I also did the taxes for three shops in my neighborhood.
      korean: 동네 가게 세 곳의 세금 신고도 맡아서 했고요.
    - id: s-2409-08
      speaker: Recruiter
      english: That's real experience, so you should add it to your resume.
      spoken: That's real experience, so you should add it to your rez-oo-may.
      korean: 그것도 엄연한 경력이니 이력서에 넣으셔야겠는데요.

- id: d-2410
  level: B1
  topic: Work
  title: The meeting is running long
  voices: { Clint: male, Farah: female }
  sentences:
    - id: s-2410-00
      speaker: Clint
      english: Before we finish, I have a few thoughts about the parking lot.
      korean: 끝내기 전에 주차장 문제로 드릴 말씀이 좀 있는데요.
    - id: s-2410-01
      speaker: Farah
      english: Sorry to cut you off, but we're already ten minutes over.
      korean: 말 끊어서 죄송한데 벌써 10분이 넘었어요.
      notes:
        - phrase: cut you off
          meaning: 말을 끊다
          explanation: Sorry to와 함께 쓰면 회의 중에 예의 있게 끼어들 수 있어요.
    - id: s-2410-02
      speaker: Farah
      english: Could you put them in an email so everyone can get to lunch?
      korean: 다들 점심 먹으러 가게 메일로 정리해 주실래요?

- id: d-2411
  level: B1
  topic: Work
  title: Who works on Thanksgiving?
  voices: { Lucia: female, Grant: male, Tariq: male-2 }
  sentences:
    - id: s-2411-00
      speaker: Lucia
      english: I still need one more nurse to work on Thanksgiving.
      korean: 추수감사절에 근무할 간호사가 아직 한 명 더 필요해요.
    - id: s-2411-01
      speaker: Grant
      english: Don't look at me. I've done it three years in a row.
      korean: 저는 빼 주세요. 3년 연속으로 했어요.
      notes:
        - phrase: in a row
          meaning: 연속으로
          explanation: 횟수나 기간 뒤에 붙여요. '이너로우'처럼 한 단어로 들려요.
    - id: s-2411-02
      speaker: Tariq
      english: I would, but I've already bought tickets to see my parents.
      korean: 제가 하고 싶지만 부모님 뵈러 갈 표를 벌써 샀어요.
    - id: s-2411-03
      speaker: Lucia
      english: If nobody volunteers, I'll have to pick a name from a hat.
      korean: 자원자가 없으면 제비뽑기를 할 수밖에 없어요.
    - id: s-2411-04
      speaker: Tariq
      english: Wait, my flight doesn't leave until four in the afternoon.
      korean: 잠깐만요, 제 비행기는 오후 네 시에 떠나요.
    - id: s-2411-05
      speaker: Tariq
      english: What if we split the shift and I took the morning?
      korean: 근무를 나눠서 제가 오전을 맡으면 어때요?
      notes:
        - phrase: split
          meaning: 나누다
          explanation: 일이나 비용을 여럿이 나눠 맡을 때 써요. 과거형도 split이에요.
    - id: s-2411-06
      speaker: Grant
      english: Does the afternoon person still get double pay?
      korean: 오후 근무자도 수당은 두 배로 받나요?
    - id: s-2411-07
      speaker: Lucia
      english: Yes, and I'll give you Christmas off as well.
      korean: 네, 그리고 크리스마스도 쉬게 해 줄게요.
    - id: s-2411-08
      speaker: Grant
      english: In that case, count me in. I can be here by one.
      korean: 그렇다면 저도 할게요. 1시까지 올 수 있어요.
      notes:
        - phrase: count me in
          meaning: 나도 끼워 줘요
          explanation: 계획에 참여하겠다는 말이에요. 빠지겠다면 count me out이라고 해요.

- id: d-2412
  level: B1
  topic: Work
  title: Two weeks' notice
  voices: { Elliot: male, Sandra: female }
  sentences:
    - id: s-2412-00
      speaker: Elliot
      english: This isn't easy to say, but I've accepted another job.
      korean: 말씀드리기 쉽지 않은데, 다른 회사로 가게 됐습니다.
    - id: s-2412-01
      speaker: Sandra
      english: Oh. I have to admit, I didn't see that coming.
      korean: 아. 솔직히 전혀 예상 못 했어요.
      notes:
        - phrase: didn't see that coming
          meaning: 예상하지 못했다
          explanation: 뜻밖의 소식을 들었을 때 써요. 다가오는 걸 못 봤다는 데서 온 말이에요.
    - id: s-2412-02
      speaker: Elliot
      english: I'm giving my two weeks' notice, so my last day is the twentieth.
      korean: 2주 전에 말씀드리는 거라 마지막 근무일은 20일입니다.
      notes:
        - phrase: two weeks' notice
          meaning: 퇴사 2주 전 통보
          explanation: 미국에서는 그만두기 2주 전에 알리는 것이 관례예요. 동사는 give를 써요.
    - id: s-2412-03
      speaker: Sandra
      english: Do you mind if I ask why you're leaving?
      korean: 왜 그만두는지 물어봐도 될까요?
    - id: s-2412-04
      speaker: Elliot
      english: It's mostly the commute, which takes three hours a day.
      korean: 출퇴근 때문이 제일 커요. 하루에 세 시간이 걸리거든요.
      notes:
        - phrase: commute
          meaning: 출퇴근길
          explanation: 출근과 퇴근을 한 단어로 말해요. 동사로도 쓸 수 있어요.
    - id: s-2412-05
      speaker: Elliot
      english: The new office is close enough for me to walk there.
      korean: 새 회사는 걸어갈 수 있을 만큼 가까워요.
    - id: s-2412-06
      speaker: Sandra
      english: Would you stay if you could work from home twice a week?
      korean: 일주일에 두 번 재택근무를 할 수 있다면 남을래요?
    - id: s-2412-07
      speaker: Elliot
      english: A year ago, I probably would have said yes.
      korean: 1년 전이었다면 아마 그러겠다고 했을 거예요.
    - id: s-2412-08
      speaker: Sandra
      english: You did ask me back then, didn't you?
      korean: 그때 저한테 요청했었죠?
    - id: s-2412-09
      speaker: Elliot
      english: I did, but I know it wasn't your decision.
      korean: 네, 하지만 팀장님 결정이 아니었던 건 알아요.
    - id: s-2412-10
      speaker: Sandra
      english: It sounds like you've made up your mind.
      korean: 마음을 굳힌 것 같네요.
      notes:
        - phrase: made up your mind
          meaning: 마음을 정했다
          explanation: 한참 고민한 끝에 결심했다는 느낌이 decide보다 강해요.
    - id: s-2412-11
      speaker: Elliot
      english: I have, though I'm really going to miss this team.
      korean: 네. 그래도 이 팀이 정말 그리울 거예요.
    - id: s-2412-12
      speaker: Sandra
      english: Who do you think should take over your projects?
      korean: 프로젝트는 누가 넘겨받는 게 좋겠어요?
      notes:
        - phrase: take over
          meaning: 넘겨받다
          explanation: 받는 쪽은 take over, 넘겨주는 쪽은 hand over를 써요.
    - id: s-2412-13
      speaker: Elliot
      english: Nora's ready, even if she doesn't believe it yet.
      korean: 노라 씨면 충분해요. 본인은 아직 그렇게 생각하지 않겠지만요.
    - id: s-2412-14
      speaker: Sandra
      english: Then spend as much time with her as you can.
      korean: 그럼 노라 씨한테 최대한 시간을 써 줘요.
    - id: s-2412-15
      speaker: Elliot
      english: I will. Could I tell the others myself this afternoon?
      korean: 그럴게요. 다른 분들께는 오늘 오후에 제가 직접 말해도 될까요?
    - id: s-2412-16
      speaker: Sandra
      english: Of course. And if it doesn't work out, call me first.
      korean: 물론이죠. 그리고 거기서 잘 안 풀리면 저한테 제일 먼저 전화해요.
      notes:
        - phrase: work out
          meaning: 잘 풀리다
          explanation: 일이 주어이면 '운동하다'가 아니라 결과가 좋게 된다는 뜻이에요.

- id: d-2413
  level: B1
  topic: Work
  title: Can I use you as a reference?
  voices: { Tobias: male, Mrs. Lane: female }
  sentences:
    - id: s-2413-00
      speaker: Tobias
      english: I'm applying for a job, and I'd like to list you as a reference.
      korean: 입사 지원을 하는데 점장님을 추천인으로 적고 싶어서요.
      notes:
        - phrase: reference
          meaning: 추천인
          explanation: 미국 회사는 채용 전에 지원자가 적어 낸 예전 상사나 동료에게 연락해 보곤 해요.
    - id: s-2413-01
      speaker: Mrs. Lane
      english: I'd be glad to help. What kind of position is it?
      korean: 기꺼이 도와줄게요. 어떤 자리예요?
    - id: s-2413-02
      speaker: Tobias
      english: It's for a store manager, so they may ask how I handle people.
      korean: 점장 자리라서 사람을 어떻게 대하는지 물어볼 수도 있어요.
    - id: s-2413-03
      speaker: Mrs. Lane
      english: Then I'll tell them how calm you were the day the power went out.
      korean: 그럼 정전됐던 날 얼마나 침착했는지 얘기해 줄게요.

- id: d-2414
  level: B1
  topic: Work
  title: Your emails sound angry
  voices: { Bridget: female, Sungmin: male }
  sentences:
    - id: s-2414-00
      speaker: Bridget
      english: Can I give you a little feedback about your emails?
      korean: 메일에 대해서 의견을 좀 드려도 될까요?
    - id: s-2414-01
      speaker: Sungmin
      english: Sure. Have I been making a lot of grammar mistakes?
      korean: 그럼요. 제가 문법을 많이 틀렸나요?
    - id: s-2414-02
      speaker: Bridget
      english: No, but they sometimes come across as a bit cold.
      korean: 아니요, 그런데 가끔 좀 차갑게 느껴져요.
      notes:
        - phrase: come across as
          meaning: ~한 인상을 주다
          explanation: 의도와 상관없이 남에게 어떻게 비치는지를 말해요.
    - id: s-2414-03
      speaker: Bridget
      english: Yesterday's just said, "Send the file today."
      korean: 어제 메일에는 "오늘 파일 보내세요"라고만 돼 있었어요.
    - id: s-2414-04
      speaker: Sungmin
      english: I kept it short because I didn't want to waste your time.
      korean: 시간 뺏고 싶지 않아서 짧게 쓴 건데요.
    - id: s-2414-05
      speaker: Bridget
      english: I figured, but the new designer thinks you're mad at him.
      korean: 그럴 줄 알았어요. 그런데 새 디자이너는 자기한테 화나신 줄 알아요.
      notes:
        - phrase: I figured
          meaning: 그럴 거라 짐작했어요
          explanation: 듣기 전에 이미 짐작하고 있었다는 뜻의 구어 표현이에요.
    - id: s-2414-06
      speaker: Sungmin
      english: So that's why he takes the stairs when he sees me.
      korean: 그래서 저만 보면 계단으로 가는 거였군요.
    - id: s-2414-07
      speaker: Bridget
      english: Just starting with "Could you" would make a big difference.
      korean: '"해 주시겠어요"라고만 써도 많이 달라질 거예요.'
      notes:
        - phrase: make a big difference
          meaning: 큰 차이를 낳다
          explanation: 작은 변화가 결과를 크게 바꾼다고 할 때 써요.
    - id: s-2414-08
      speaker: Sungmin
      english: I'll try that, and I'd better go say hello to him.
      korean: 그렇게 해 볼게요. 그분한테 가서 인사도 해야겠네요.

- id: d-2415
  level: B1
  topic: Work
  title: A machine that sounds wrong
  voices: { Hector: male, Lynn: female }
  sentences:
    - id: s-2415-00
      speaker: Lynn
      english: Why has line two stopped? We're already behind schedule.
      korean: 2번 라인은 왜 멈췄어요? 안 그래도 일정이 밀렸는데.
      notes:
        - phrase: behind schedule
          meaning: 일정보다 늦은
          explanation: 예정대로면 on schedule, 앞서 있으면 ahead of schedule이에요.
    - id: s-2415-01
      speaker: Hector
      english: I shut it down because the motor's been making a strange noise.
      korean: 모터에서 계속 이상한 소리가 나서 제가 세웠어요.
      notes:
        - phrase: shut it down
          meaning: 가동을 멈추다
          explanation: 큰 기계나 공장, 시스템을 완전히 세울 때 써요.
    - id: s-2415-02
      speaker: Lynn
      english: The screen says everything's normal. Can't it wait until tonight?
      korean: 화면에는 다 정상이라고 나오는데요. 밤까지 기다리면 안 돼요?
    - id: s-2415-03
      speaker: Hector
      english: I've run this machine for twelve years, and it's never sounded like that.
      korean: 이 기계를 12년 돌렸는데 그런 소리는 처음이에요.
    - id: s-2415-04
      speaker: Hector
      english: If the belt breaks, someone could get badly hurt.
      korean: 벨트가 끊어지면 누가 크게 다칠 수도 있어요.
    - id: s-2415-05
      speaker: Lynn
      english: How long would it take to open it up and check?
      korean: 열어서 확인하는 데 얼마나 걸려요?
    - id: s-2415-06
      speaker: Hector
      english: An hour at most, if I can get some help.
      korean: 도와줄 사람만 있으면 길어야 한 시간이요.
      notes:
        - phrase: at most
          meaning: 길어야, 많아야
          explanation: 최대치를 말할 때 써요. 반대는 at least예요.
    - id: s-2415-07
      speaker: Lynn
      english: Take two people, and I'll explain it to the customer.
      korean: 두 명 데려가요. 고객한테는 제가 설명할게요.

- id: d-2416
  level: B1
  topic: Work
  title: Out of the office until Monday
  voices: { Client: female, Ravi: male }
  sentences:
    - id: s-2416-00
      speaker: Client
      english: I've been trying to reach Ms. Kang since yesterday morning.
      korean: 어제 아침부터 강 과장님께 계속 연락하고 있는데요.
      notes:
        - phrase: reach
          meaning: 연락이 닿다
          explanation: 사람을 목적어로 쓰면 전화나 메일로 연락이 된다는 뜻이에요.
    - id: s-2416-01
      speaker: Ravi
      english: She's out of the office until Monday, but I'm filling in for her.
      korean: 월요일까지 부재중이시라 제가 대신 업무를 보고 있습니다.
      notes:
        - phrase: filling in for
          meaning: ~를 대신하는
          explanation: 자리를 비운 사람의 일을 잠시 맡을 때 써요.
    - id: s-2416-02
      speaker: Client
      english: Oh, good, because I need to change our order before it ships.
      korean: 아, 다행이네요. 발송 전에 주문을 바꿔야 하거든요.
    - id: s-2416-03
      speaker: Ravi
      english: You called just in time, since the truck leaves at noon.
      korean: 트럭이 정오에 출발하니까 딱 맞춰 전화하셨네요.

- id: d-2417
  level: B1
  topic: Work
  title: Meeting a buyer at a trade show
  voices: { Dahye: female, Buyer: male }
  sentences:
    - id: s-2417-00
      speaker: Dahye
      english: Feel free to pick one up. They're lighter than they look.
      korean: 편하게 들어 보세요. 보기보다 가벼워요.
      notes:
        - phrase: Feel free to
          meaning: 편하게 ~하세요
          explanation: 허락을 구할 필요 없다고 먼저 권하는 말이에요.
    - id: s-2417-01
      speaker: Buyer
      english: You're right. What are these lunch boxes made of?
      korean: 그러네요. 이 도시락 통은 뭘로 만든 건가요?
    - id: s-2417-02
      speaker: Dahye
      english: Very thin steel, and we make them at our own factory in Korea.
      korean: 아주 얇은 강철이고, 한국에 있는 자사 공장에서 만듭니다.
    - id: s-2417-03
      speaker: Dahye
      english: May I ask what line of work you're in?
      korean: 어떤 업종에 계신지 여쭤봐도 될까요?
      notes:
        - phrase: line of work
          meaning: 업종
          explanation: 직업을 What's your job보다 정중하게 물을 수 있어요.
    - id: s-2417-04
      speaker: Buyer
      english: I'm a buyer for a chain of camping stores in Colorado.
      korean: 콜로라도에 있는 캠핑용품 체인의 구매 담당입니다.
    - id: s-2417-05
      speaker: Buyer
      english: We already have a supplier, but they've been late a lot recently.
      korean: 거래처가 이미 있긴 한데 요즘 납기가 자주 늦어요.
    - id: s-2417-06
      speaker: Dahye
      english: We keep stock in Los Angeles, so we can deliver within a week.
      korean: 저희는 로스앤젤레스에 재고가 있어서 일주일 안에 납품할 수 있습니다.
    - id: s-2417-07
      speaker: Buyer
      english: That's interesting, but I'd have to test one first.
      korean: 솔깃하네요. 그래도 먼저 써 봐야겠어요.
    - id: s-2417-08
      speaker: Dahye
      english: Take this sample, and drop it on some rocks this weekend.
      korean: 이 샘플 가져가셔서 주말에 바위에 떨어뜨려 보세요.
    - id: s-2417-09
      speaker: Buyer
      english: If it survives, I'll be in touch on Monday.
      korean: 멀쩡하면 월요일에 연락드리죠.
      notes:
        - phrase: be in touch
          meaning: 연락하다
          explanation: 업무 대화를 마치며 나중에 연락하겠다고 할 때 써요.

- id: d-2418
  level: B1
  topic: Work
  title: Nervous before the presentation
  voices: { Wendell: male, Kira: female }
  sentences:
    - id: s-2418-00
      speaker: Wendell
      english: I'm on in five minutes, and my hands won't stop shaking.
      korean: 5분 뒤에 제 차례인데 손이 계속 떨려요.
    - id: s-2418-01
      speaker: Kira
      english: You've practiced so many times that even I know it by heart.
      korean: 하도 연습해서 저까지 다 외웠어요.
      notes:
        - phrase: know it by heart
          meaning: 외우고 있다
          explanation: 보지 않고도 말할 수 있다는 뜻이에요. head가 아니라 heart를 써요.
    - id: s-2418-02
      speaker: Wendell
      english: But what if my mind goes blank in front of the directors?
      korean: 그래도 임원들 앞에서 머리가 하얘지면 어떡해요?
      notes:
        - phrase: my mind goes blank
          meaning: 머리가 하얘지다
          explanation: 영어로는 white가 아니라 비어 있다는 뜻의 blank를 써요.
    - id: s-2418-03
      speaker: Kira
      english: Take a sip of water, and I'll ask you an easy question.
      korean: 물을 한 모금 마셔요. 그럼 제가 쉬운 질문을 할게요.

- id: d-2419
  level: B1
  topic: Work
  title: The intern has nothing to do
  voices: { Intern: male, Yolanda: female }
  sentences:
    - id: s-2419-00
      speaker: Intern
      english: I've finished scanning the files. Is there anything else I can do?
      korean: 서류 스캔 다 했습니다. 더 할 일이 있을까요?
    - id: s-2419-01
      speaker: Yolanda
      english: Already? That was supposed to take you all week.
      korean: 벌써요? 일주일은 걸릴 줄 알았는데.
      notes:
        - phrase: was supposed to
          meaning: ~하기로 돼 있었다
          explanation: 예상이나 계획과 실제가 달라졌을 때 써요.
    - id: s-2419-02
      speaker: Intern
      english: To be honest, I was hoping to learn more about marketing.
      korean: 솔직히 마케팅을 좀 더 배우고 싶었습니다.
      notes:
        - phrase: I was hoping to
          meaning: ~했으면 했어요
          explanation: 과거 진행형으로 말하면 바라는 것을 조심스럽게 꺼낼 수 있어요.
    - id: s-2419-03
      speaker: Intern
      english: So far, I've mostly learned about the scanner.
      korean: 지금까지는 주로 스캐너에 대해서 배웠거든요.
    - id: s-2419-04
      speaker: Yolanda
      english: That's my fault. I've been too busy to plan anything for you.
      korean: 제 잘못이에요. 너무 바빠서 아무것도 준비를 못 했네요.
    - id: s-2419-05
      speaker: Yolanda
      english: Would you like to sit in on a client meeting at three?
      korean: 세 시 고객 미팅에 참관해 볼래요?
      notes:
        - phrase: sit in on
          meaning: 참관하다
          explanation: 정식 참석자는 아니지만 들어가서 듣는 것을 말해요.
    - id: s-2419-06
      speaker: Intern
      english: I'd love to. Should I prepare anything before then?
      korean: 꼭 하고 싶어요. 그 전에 준비할 게 있을까요?
    - id: s-2419-07
      speaker: Yolanda
      english: Look at their latest ads, and tell me what you'd change.
      korean: 그 회사 최근 광고를 보고 뭘 바꾸고 싶은지 말해 줘요.
    - id: s-2419-08
      speaker: Yolanda
      english: They want to reach people your age, so don't be polite.
      korean: 그 또래를 겨냥하는 거니까 예의 차리지 말고요.

- id: d-2420
  level: B1
  topic: Work
  title: Messages at midnight
  voices: { Anton: male, Joyce: female }
  sentences:
    - id: s-2420-00
      speaker: Joyce
      english: You look exhausted. Why did you answer my message at midnight?
      korean: 많이 피곤해 보여요. 제 메시지에 왜 자정에 답했어요?
    - id: s-2420-01
      speaker: Anton
      english: Because you sent it at midnight, and you're my boss.
      korean: 자정에 보내셨으니까요. 제 상사시잖아요.
    - id: s-2420-02
      speaker: Joyce
      english: Oh, I didn't mean for you to read it then.
      korean: 아, 그때 읽으라고 보낸 건 아니었어요.
      notes:
        - phrase: didn't mean for you to
          meaning: ~하게 할 뜻은 아니었다
          explanation: 내 행동 때문에 상대가 뜻밖의 수고를 했을 때 써요.
    - id: s-2420-03
      speaker: Joyce
      english: I just catch up on work after my kids go to bed.
      korean: 애들 재우고 나서 밀린 일을 하는 것뿐이에요.
      notes:
        - phrase: catch up on
          meaning: 밀린 것을 하다
          explanation: 일, 잠, 드라마처럼 밀려 있는 것이라면 무엇에나 써요.
    - id: s-2420-04
      speaker: Anton
      english: I understand, but once I've seen it, I can't get back to sleep.
      korean: 이해는 하는데, 한번 보고 나면 다시 잠이 안 와요.
    - id: s-2420-05
      speaker: Joyce
      english: Does the rest of the team feel the same way?
      korean: 다른 팀원들도 그렇게 느껴요?
    - id: s-2420-06
      speaker: Anton
      english: Let's just say that nobody turns off their phone anymore.
      korean: 이제 아무도 휴대폰을 안 끈다고만 해 둘게요.
      notes:
        - phrase: Let's just say
          meaning: ~라고만 해 두죠
          explanation: 다 말하기 곤란한 일을 넌지시 알릴 때 써요.
    - id: s-2420-07
      speaker: Joyce
      english: That's awful. I'll schedule everything to go out at nine instead.
      korean: 그건 너무했네요. 앞으로는 전부 아홉 시에 예약 발송할게요.

- id: d-2421
  level: B1
  topic: Work
  title: What does EOD mean?
  voices: { Seojun: male, Maggie: female }
  sentences:
    - id: s-2421-00
      speaker: Seojun
      english: The client wants this by E.O.D. What does that stand for?
      korean: 고객이 이걸 EOD까지 달라는데, 무슨 약자예요?
      notes:
        - phrase: stand for
          meaning: ~의 약자이다
          explanation: 줄임말의 각 글자가 무슨 뜻인지 물을 때 써요.
    - id: s-2421-01
      speaker: Maggie
      english: End of day, so you've got until about five o'clock.
      korean: 업무 종료 시각이요. 그러니까 다섯 시쯤까지 하면 돼요.
    - id: s-2421-02
      speaker: Seojun
      english: That's a relief. Wait, aren't they in New York?
      korean: 다행이네요. 잠깐, 그 회사 뉴욕에 있지 않아요?
    - id: s-2421-03
      speaker: Maggie
      english: You're right, they're three hours ahead, so you'd better start typing.
      korean: 맞네요, 거긴 세 시간 빠르니까 얼른 쓰기 시작해야겠어요.

- id: d-2422
  level: B1
  topic: Work
  title: An angry caller on the first day
  voices: { Tasha: female, Leon: male }
  sentences:
    - id: s-2422-00
      speaker: Tasha
      english: That customer yelled at me for ten minutes and then hung up.
      korean: 그 고객이 10분 동안 소리를 지르더니 끊어 버렸어요.
      notes:
        - phrase: hung up
          meaning: 전화를 끊었다
          explanation: hang up의 과거형이에요. 일방적으로 끊긴 것은 hung up on me라고 해요.
    - id: s-2422-01
      speaker: Tasha
      english: Maybe I'm just not the right person for this job.
      korean: 전 이 일에 안 맞는 사람인가 봐요.
    - id: s-2422-02
      speaker: Leon
      english: I was listening in, and you stayed calm the whole time.
      korean: 저도 같이 듣고 있었는데 끝까지 침착하던데요.
    - id: s-2422-03
      speaker: Leon
      english: He's angry at his washing machine, so don't take it personally.
      korean: 그분은 세탁기에 화가 난 거니까 마음에 담아 두지 말아요.
      notes:
        - phrase: take it personally
          meaning: 나를 향한 것으로 받아들이다
          explanation: 주로 don't와 함께 써서 상처받지 말라고 위로해요.
    - id: s-2422-04
      speaker: Tasha
      english: Is there anything I should have done differently?
      korean: 제가 다르게 했어야 하는 게 있을까요?
    - id: s-2422-05
      speaker: Leon
      english: When someone starts calling you names, you're allowed to end the call.
      korean: 상대가 욕을 하기 시작하면 통화를 끝내도 돼요.
      notes:
        - phrase: calling you names
          meaning: 욕을 하는
          explanation: 이름을 부르는 게 아니라 모욕적인 말을 한다는 뜻이에요. 늘 복수형 names로 써요.
    - id: s-2422-06
      speaker: Tasha
      english: Really? I thought I'd get in trouble for that.
      korean: 정말요? 그러면 혼나는 줄 알았어요.
    - id: s-2422-07
      speaker: Leon
      english: Not on my team. Go get some air before the next one.
      korean: 우리 팀에서는 아니에요. 다음 전화 받기 전에 바람 좀 쐬고 와요.

- id: d-2423
  level: B1
  topic: Work
  title: Naming the new tea
  voices: { Paula: female, Desmond: male, Wei: male-2 }
  sentences:
    - id: s-2423-00
      speaker: Paula
      english: We're not leaving until we come up with a name for this tea.
      korean: 이 차 이름을 생각해 내기 전에는 아무도 못 나가요.
      notes:
        - phrase: come up with
          meaning: 생각해 내다
          explanation: 아이디어나 해결책을 새로 떠올릴 때 써요.
    - id: s-2423-01
      speaker: Desmond
      english: We've been at it for two hours, and I can't think anymore.
      korean: 두 시간째 이러고 있어서 더는 머리가 안 돌아가요.
      notes:
        - phrase: been at it
          meaning: 계속 매달려 있었다
          explanation: 힘든 일을 쉬지 않고 해 왔다는 뜻이에요. 뒤에 for와 시간을 붙여요.
    - id: s-2423-02
      speaker: Wei
      english: Let's go back to the beginning. Who's going to buy it?
      korean: 처음으로 돌아가 보죠. 누가 이걸 살까요?
    - id: s-2423-03
      speaker: Paula
      english: Office workers who have trouble falling asleep at night.
      korean: 밤에 잠이 잘 안 오는 직장인들이요.
      notes:
        - phrase: have trouble falling asleep
          meaning: 잠들기 힘들다
          explanation: have trouble 뒤에는 to부정사가 아니라 -ing형이 와요.
    - id: s-2423-04
      speaker: Desmond
      english: I still don't see what's wrong with Sleepy Leaf.
      korean: 저는 '졸린 잎'이 왜 안 되는지 아직도 모르겠어요.
    - id: s-2423-05
      speaker: Paula
      english: Nothing, except that another company is already using it.
      korean: 다른 회사가 이미 쓰고 있다는 것만 빼면 문제없죠.
    - id: s-2423-06
      speaker: Wei
      english: How about something more elegant, like Silver Moon Garden?
      korean: "'은빛 달의 정원'처럼 좀 더 우아한 건 어때요?"
    - id: s-2423-07
      speaker: Desmond
      english: No offense, but that sounds like my grandmother's apartment building.
      korean: 기분 나쁘게 듣진 마세요. 그런데 저희 할머니 아파트 이름 같아요.
      notes:
        - phrase: No offense
          meaning: 기분 나쁘게 듣지 마세요
          explanation: 솔직한 말을 하기 전에 붙여요. 괜찮다는 대답은 None taken이에요.
    - id: s-2423-08
      speaker: Wei
      english: At least I'm making suggestions instead of complaining.
      korean: 적어도 저는 불평 대신 제안을 하고 있잖아요.
    - id: s-2423-09
      speaker: Paula
      english: Okay, we're all tired, so let's try to be nice.
      korean: 자, 다들 피곤하니까 말은 곱게 합시다.
    - id: s-2423-10
      speaker: Desmond
      english: Sorry. I just want to close my laptop and call it a day.
      korean: 미안해요. 그냥 노트북 덮고 오늘은 여기까지 하고 싶어서요.
      notes:
        - phrase: call it a day
          meaning: 오늘 일을 마치다
          explanation: 일이 남았어도 오늘은 그만하자고 할 때 써요.
    - id: s-2423-11
      speaker: Wei
      english: Hang on, could you say that last part again?
      korean: 잠깐만요, 방금 마지막에 한 말 다시 해 볼래요?
    - id: s-2423-12
      speaker: Desmond
      english: Call it a day? It just means I want to go home.
      korean: "'오늘은 여기까지'요? 그냥 집에 가고 싶다는 건데요."
    - id: s-2423-13
      speaker: Wei
      english: That's exactly how our customers feel when they make this tea.
      korean: 고객들이 이 차를 탈 때 기분이 딱 그거잖아요.
    - id: s-2423-14
      speaker: Paula
      english: It's short, it's friendly, and it would look great on a box.
      korean: 짧고 친근하고, 상자에 넣어도 예쁘겠어요.
    - id: s-2423-15
      speaker: Paula
      english: I'll run it by our lawyer first thing tomorrow.
      korean: 내일 출근하자마자 변호사한테 확인해 볼게요.
      notes:
        - phrase: run it by
          meaning: ~에게 의견을 물어보다
          explanation: 진행하기 전에 문제가 없는지 보여 주고 확인받는다는 뜻이에요.
    - id: s-2423-16
      speaker: Desmond
      english: I'd like everyone to remember that it was my idea.
      korean: 제 아이디어였다는 걸 다들 기억해 주셨으면 합니다.

- id: d-2424
  level: B1
  topic: Work
  title: A new system for schedules
  voices: { Norm: male, Alexis: female }
  sentences:
    - id: s-2424-00
      speaker: Norm
      english: I've used a paper calendar for thirty years, and it's never crashed.
      korean: 종이 달력을 30년 썼는데 한 번도 먹통이 된 적이 없어요.
    - id: s-2424-01
      speaker: Alexis
      english: I know, but the other drivers can't see your paper calendar.
      korean: 알아요. 그런데 다른 기사님들은 그 달력을 볼 수가 없잖아요.
    - id: s-2424-02
      speaker: Alexis
      english: That's how two trucks ended up at the same house last week.
      korean: 그래서 지난주에 트럭 두 대가 같은 집에 가게 된 거예요.
      notes:
        - phrase: ended up
          meaning: 결국 ~하게 됐다
          explanation: 계획에 없던 장소나 상황에 이르렀을 때 써요.
    - id: s-2424-03
      speaker: Norm
      english: I tried the app once, and I couldn't figure it out.
      korean: 그 앱 한번 써 봤는데 도통 모르겠더라고요.
    - id: s-2424-04
      speaker: Alexis
      english: Let me show you. Tap today's date, and there's your route.
      korean: 제가 보여 드릴게요. 오늘 날짜를 누르면 배송 경로가 나와요.
    - id: s-2424-05
      speaker: Norm
      english: The truth is, the letters are too small for me to read.
      korean: 사실은 글씨가 너무 작아서 안 보여요.
    - id: s-2424-06
      speaker: Alexis
      english: Why didn't you say so? I can make them twice as big.
      korean: 진작 말씀하시지 그랬어요. 두 배로 키울 수 있어요.
    - id: s-2424-07
      speaker: Norm
      english: Oh, that's much better. I suppose I could get used to this.
      spoken: Oh, that's much better. I suppose I could get yoost to this.
      korean: 오, 훨씬 낫네요. 이 정도면 적응할 수 있겠어요.
      notes:
        - phrase: get used to
          meaning: ~에 익숙해지다
          explanation: 이 to는 전치사라서 뒤에 명사나 -ing형이 와요.
    - id: s-2424-08
      speaker: Norm
      english: But I'm keeping the calendar, because I like the pictures.
      korean: 그래도 달력은 둘 거예요. 사진이 마음에 들거든요.

- id: d-2425
  level: B1
  topic: Work
  title: Both want the same week off
  voices: { Imani: female, Chad: male }
  sentences:
    - id: s-2425-00
      speaker: Imani
      english: It turns out we both asked for the first week of August.
      korean: 알고 보니 우리 둘 다 8월 첫째 주에 휴가를 냈더라고요.
      notes:
        - phrase: It turns out
          meaning: 알고 보니
          explanation: 몰랐던 사실이 드러났을 때 문장 앞에 붙여요.
    - id: s-2425-01
      speaker: Chad
      english: And I guess they won't let us go at the same time.
      korean: 동시에 보내 주지는 않겠죠.
    - id: s-2425-02
      speaker: Imani
      english: No, the manager said we should sort it out ourselves.
      korean: 네, 팀장님이 우리끼리 정리하래요.
      notes:
        - phrase: sort it out
          meaning: 정리해서 해결하다
          explanation: 얽힌 문제나 오해를 푼다는 뜻이에요. '소리라웃'처럼 이어져요.
    - id: s-2425-03
      speaker: Chad
      english: That's the only week my daughter's daycare is closed.
      korean: 딸 어린이집이 딱 그 주에 쉬어요.
    - id: s-2425-04
      speaker: Chad
      english: If I'm not home, there's nobody else to watch her.
      korean: 제가 집에 없으면 봐 줄 사람이 없어요.
    - id: s-2425-05
      speaker: Imani
      english: Well, I haven't booked anything yet, so I could go later.
      korean: 음, 저는 아직 예약한 게 없으니까 나중에 가도 돼요.
    - id: s-2425-06
      speaker: Imani
      english: The beach is less crowded in September anyway.
      korean: 어차피 바다는 9월이 덜 붐비고요.
    - id: s-2425-07
      speaker: Chad
      english: I owe you one. You can have first choice at Christmas.
      korean: 신세 졌네요. 크리스마스 때는 먼저 고르세요.
      notes:
        - phrase: I owe you one
          meaning: 신세 졌어요
          explanation: 고마움과 함께 다음에 갚겠다는 뜻을 전해요.

- id: d-2426
  level: B1
  topic: Work
  title: A hard hat, even for a minute
  voices: { Foreman: male, Architect: female }
  sentences:
    - id: s-2426-00
      speaker: Foreman
      english: I can't let you past this gate without a hard hat.
      korean: 안전모 없이는 이 문 안으로 못 들어가십니다.
      notes:
        - phrase: hard hat
          meaning: 안전모
          explanation: 공사장에서 쓰는 것은 helmet보다 hard hat이라고 불러요.
    - id: s-2426-01
      speaker: Architect
      english: I designed this building, and I'll only be a minute.
      korean: 제가 이 건물 설계했어요. 잠깐이면 되고요.
    - id: s-2426-02
      speaker: Foreman
      english: A falling brick won't know who you are, ma'am.
      korean: 떨어지는 벽돌은 사람을 안 가립니다.
    - id: s-2426-03
      speaker: Architect
      english: Fair enough. Do you have one I could borrow?
      korean: 맞는 말씀이네요. 빌릴 수 있는 게 있나요?
      notes:
        - phrase: Fair enough
          meaning: 일리 있네요
          explanation: 상대의 말을 듣고 수긍하며 물러설 때 써요.

- id: d-2427
  level: B1
  topic: Work
  title: The first ninety days
  voices: { Ms. Boyd: female, Kwame: male }
  sentences:
    - id: s-2427-00
      speaker: Ms. Boyd
      english: You've been with us for three months now. How are you settling in?
      korean: 입사한 지 이제 석 달 됐네요. 적응은 잘돼 가요?
      notes:
        - phrase: settling in
          meaning: 자리를 잡아 가는
          explanation: 새 직장이나 새집에 익숙해지는 과정을 말해요.
    - id: s-2427-01
      speaker: Kwame
      english: Pretty well, I think, though I still get lost on the second floor.
      korean: 잘하고 있는 것 같아요. 2층에서는 아직 길을 잃지만요.
    - id: s-2427-02
      speaker: Ms. Boyd
      english: Your work is excellent, but you never say anything in meetings.
      korean: 일은 훌륭한데 회의에서 통 말을 안 하더군요.
    - id: s-2427-03
      speaker: Kwame
      english: By the time I've decided what to say, the topic has changed.
      korean: 할 말을 정하고 나면 벌써 주제가 바뀌어 있어서요.
      notes:
        - phrase: By the time
          meaning: ~할 때쯤이면
          explanation: 그 시점에는 다른 일이 이미 끝나 있다는 것을 나타내요.
    - id: s-2427-04
      speaker: Ms. Boyd
      english: Would it help if I sent out the questions a day before?
      korean: 제가 논의할 질문을 하루 전에 보내 주면 도움이 될까요?
    - id: s-2427-05
      speaker: Kwame
      english: Definitely, because I think much better when I can write things down.
      korean: 그럼요. 적으면서 생각하면 훨씬 정리가 잘되거든요.
    - id: s-2427-06
      speaker: Ms. Boyd
      english: Then I'll do that, and you try to speak up once per meeting.
      korean: 그럼 그렇게 할 테니 회의마다 한 번은 의견을 내 봐요.
      notes:
        - phrase: speak up
          meaning: 의견을 말하다
          explanation: 목소리를 키우라는 뜻도 있고, 망설이지 말고 생각을 밝히라는 뜻도 있어요.
    - id: s-2427-07
      speaker: Kwame
      english: Can I start now? I think we have too many meetings.
      korean: 지금 시작해도 될까요? 회의가 너무 많은 것 같습니다.

- id: d-2428
  level: B1
  topic: Work
  title: Working on the wrong version
  voices: { Lars: male, Camille: female }
  sentences:
    - id: s-2428-00
      speaker: Lars
      english: I've spent all morning fixing the file called "final."
      korean: "'최종'이라는 파일을 오전 내내 고쳤어요."
    - id: s-2428-01
      speaker: Camille
      english: I hate to tell you this, but we're using "final two" now.
      korean: 이런 말 하기 미안한데, 지금은 '최종 2'를 쓰고 있어요.
      notes:
        - phrase: I hate to tell you
          meaning: 이런 말 하긴 싫지만
          explanation: 상대가 실망할 소식을 전하기 전에 붙이는 말이에요.
    - id: s-2428-02
      speaker: Lars
      english: Could we please start putting dates in the file names?
      korean: 제발 이제 파일 이름에 날짜 좀 넣으면 안 될까요?

- id: d-2429
  level: B1
  topic: Work
  title: Thinking about a career change
  voices: { Bennett: male, Haeun: female }
  sentences:
    - id: s-2429-00
      speaker: Bennett
      english: I'm thinking about quitting the bank and becoming a carpenter.
      korean: 나 은행 그만두고 목수 할까 생각 중이야.
    - id: s-2429-01
      speaker: Haeun
      english: Is this a real plan, or did you just have a bad week?
      korean: 진짜 계획이야, 아니면 그냥 이번 주가 힘들었던 거야?
    - id: s-2429-02
      speaker: Bennett
      english: I've been thinking about it ever since I built our kitchen table.
      korean: 우리 집 식탁 만든 뒤로 계속 생각해 왔어.
      notes:
        - phrase: ever since
          meaning: ~한 뒤로 줄곧
          explanation: since에 ever를 더하면 그때부터 끊이지 않았다는 점이 강조돼요.
    - id: s-2429-03
      speaker: Bennett
      english: For once, I could actually touch something I'd worked on.
      korean: 처음으로 내가 한 일을 손으로 만져 볼 수 있었거든.
    - id: s-2429-04
      speaker: Haeun
      english: I get that, but could you afford to start from the bottom?
      korean: 그 마음은 알겠는데, 밑바닥부터 시작할 형편은 돼?
      notes:
        - phrase: afford to
          meaning: ~할 여유가 있다
          explanation: can이나 could와 함께 써서 돈이나 시간이 되는지를 말해요.
    - id: s-2429-05
      speaker: Bennett
      english: I've saved enough to live on for about a year.
      korean: 1년쯤 먹고살 만큼은 모아 뒀어.
    - id: s-2429-06
      speaker: Haeun
      english: If I were you, I'd work weekends at a wood shop first.
      korean: 나라면 먼저 주말에 목공소에서 일해 보겠어.
      notes:
        - phrase: If I were you
          meaning: 내가 너라면
          explanation: 조언할 때 쓰는 가정법이라 주어가 I여도 were를 써요.
    - id: s-2429-07
      speaker: Haeun
      english: You might feel differently after your fiftieth table.
      korean: 식탁을 쉰 개째 만들고 나면 생각이 달라질 수도 있잖아.
    - id: s-2429-08
      speaker: Bennett
      english: That makes sense. There's one near my house, so I'll ask on Saturday.
      korean: 맞는 말이네. 집 근처에 하나 있으니까 토요일에 물어볼게.

- id: d-2430
  level: B1
  topic: Work
  title: A ride to work
  voices: { Gus: male, Noreen: female }
  sentences:
    - id: s-2430-00
      speaker: Gus
      english: I didn't realize you lived on Maple Street, too.
      korean: 노린 씨도 메이플가에 사는 줄 몰랐어요.
    - id: s-2430-01
      speaker: Noreen
      english: Then we've been taking the same road every morning for years.
      korean: 그럼 몇 년째 아침마다 같은 길로 출근했겠네요.
    - id: s-2430-02
      speaker: Gus
      english: Why don't we take turns driving and save on gas?
      korean: 번갈아 운전하면서 기름값 아끼는 게 어때요?
      notes:
        - phrase: take turns
          meaning: 번갈아 하다
          explanation: 뒤에 -ing형을 붙여 무엇을 교대로 하는지 말해요.
    - id: s-2430-03
      speaker: Noreen
      english: I'd like that, as long as we don't talk before eight.
      korean: 좋아요. 여덟 시 전에는 말 안 하는 조건이면요.

- id: d-2431
  level: B1
  topic: Work
  title: Coming to work with a cold
  voices: { Trish: female, Emmett: male }
  sentences:
    - id: s-2431-00
      speaker: Trish
      english: You've been coughing since you walked in this morning.
      korean: 아침에 들어올 때부터 계속 기침을 하네요.
    - id: s-2431-01
      speaker: Emmett
      english: It's nothing. I might be coming down with a little cold.
      korean: 별거 아니에요. 감기 기운이 좀 있나 봐요.
      notes:
        - phrase: coming down with
          meaning: (병에) 걸리려고 하는
          explanation: 감기처럼 가벼운 병의 증상이 막 시작될 때 써요.
    - id: s-2431-02
      speaker: Trish
      english: Then why on earth didn't you stay home?
      korean: 그럼 대체 왜 집에서 안 쉬었어요?
    - id: s-2431-03
      speaker: Emmett
      english: I haven't missed a day of work in six years.
      korean: 6년 동안 하루도 결근한 적이 없거든요.
    - id: s-2431-04
      speaker: Trish
      english: Last winter, four of us missed a week because of your little cold.
      korean: 지난겨울에 그 가벼운 감기 때문에 우리 넷이 일주일을 결근했어요.
    - id: s-2431-05
      speaker: Emmett
      english: I never thought of it that way.
      korean: 그렇게는 생각 못 해 봤네요.
      notes:
        - phrase: thought of it that way
          meaning: 그런 식으로 생각했다
          explanation: never와 함께 쓰면 상대 덕분에 새 관점을 알게 됐다는 말이 돼요.
    - id: s-2431-06
      speaker: Trish
      english: Go home and rest, and I'll handle your calls today.
      korean: 집에 가서 쉬어요. 오늘 전화는 제가 받을게요.

- id: d-2432
  level: B1
  topic: Work
  title: The register is twenty dollars short
  voices: { Mabel: female, Rafael: male }
  sentences:
    - id: s-2432-00
      speaker: Mabel
      english: I've counted the cash three times, and we're twenty dollars short.
      korean: 현금을 세 번이나 셌는데 20달러가 비어요.
      notes:
        - phrase: twenty dollars short
          meaning: 20달러가 모자란
          explanation: 부족한 양을 short 앞에 말해요. 일손이 모자랄 때도 one person short처럼 써요.
    - id: s-2432-01
      speaker: Rafael
      english: Do you think you gave someone the wrong change?
      korean: 누구한테 거스름돈을 잘못 준 것 같아요?
    - id: s-2432-02
      speaker: Mabel
      english: It's possible, because the line was out the door at lunch.
      korean: 그럴 수도 있어요. 점심때 줄이 문밖까지 섰거든요.
    - id: s-2432-03
      speaker: Mabel
      english: Should I just pay it out of my own pocket?
      korean: 그냥 제 돈으로 메울까요?
      notes:
        - phrase: out of my own pocket
          meaning: 내 사비로
          explanation: 회사나 보험이 낼 돈을 개인이 부담할 때 써요.
    - id: s-2432-04
      speaker: Rafael
      english: Never do that, or we won't find out what went wrong.
      korean: 절대 그러지 마세요. 그러면 뭐가 잘못됐는지 알 수가 없어요.
    - id: s-2432-05
      speaker: Rafael
      english: Has anyone else opened the drawer since this morning?
      korean: 아침 이후로 돈통을 연 사람이 또 있어요?
    - id: s-2432-06
      speaker: Mabel
      english: Only you, when you ran out to buy more milk.
      korean: 점장님뿐이에요. 우유 더 사러 뛰어나가실 때요.
    - id: s-2432-07
      speaker: Rafael
      english: Ah, that completely slipped my mind. Here's the receipt.
      korean: 아, 그걸 까맣게 잊었네요. 여기 영수증이요.
      notes:
        - phrase: slipped my mind
          meaning: 깜빡 잊었다
          explanation: 잊어버린 일이 주어가 돼요. I forgot보다 고의가 아니라는 느낌이 강해요.
    - id: s-2432-08
      speaker: Mabel
      english: I'm so relieved that I'm not even going to be angry.
      korean: 너무 안심돼서 화도 안 나네요.
    - id: s-2432-09
      speaker: Rafael
      english: Go on home, and I'll finish cleaning up.
      korean: 얼른 들어가요. 뒷정리는 제가 마저 할게요.
